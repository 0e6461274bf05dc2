export const analytics = {
  title: 'Analizy',
  season: 'Sezon',
  previousValue: 'Sezon {{year}}: {{value}}',
  showAll: 'Pokaż wszystkie ({{total}})',
  empty: {
    title: 'Brak danych z sezonu {{year}}',
    message: 'Wydatki, zabiegi i zbiory pojawią się tu, gdy je zapiszesz.',
  },
  spending: {
    title: 'Wydatki w sezonie',
    perArea: '{{amount}}/{{unit}}',
    chart: 'Wykres wydatków w miesiącach. {{months}}',
    more: 'O {{amount}} więcej niż w sezonie {{year}}',
    less: 'O {{amount}} mniej niż w sezonie {{year}}',
    same: 'Tyle samo co w sezonie {{year}}',
    none: 'W tym sezonie nie ma zapisanych zakupów.',
    byProduct: 'Według środka',
  },
  treatments: {
    title: 'Zabiegi według pola',
    none: 'W tym sezonie nie ma wykonanych zabiegów.',
  },
  costs: {
    title: 'Koszt środków według pola',
    method: 'Zużycie w wykonanych zabiegach po średniej cenie zakupu.',
    unpriced: 'Bez ceny, więc pominięte: {{names}}.',
    unmeasured: 'Pominięte w zabiegach bez ilości wody, kubatury lub masy nasion: {{names}}.',
  },
  harvests: { title: 'Zbiory według uprawy', none: 'W tym sezonie nie ma zapisanych zbiorów.' },
};
