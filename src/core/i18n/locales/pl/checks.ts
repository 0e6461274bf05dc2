export const checks = {
  edition: 'Rejestr MRiRW z {{day}}. Decyduje etykieta.',
  permit: {
    gracePeriod: 'Zezwolenie wygasło {{permitExpiry}}, ale zapasy można zużyć do {{useByDate}}.',
    laterGracePeriod:
      'Zezwolenie wygasa {{permitExpiry}}, przed tym zabiegiem, ale zapasy można zużyć do {{useByDate}}.',
    expiredTitle: 'Tego środka nie wolno już stosować.',
    expired: 'Zezwolenie wygasło, a termin stosowania minął {{day}}.',
    laterExpiredTitle: 'Zezwolenie wygasa przed tym zabiegiem.',
    laterExpired: 'Według rejestru ten środek wolno stosować do {{day}}.',
    withdrawnTitle: 'Środka nie ma już w rejestrze.',
    withdrawn: 'Sprawdź, czy wolno go jeszcze stosować.',
  },
  crop: {
    title: 'Środek nie jest zarejestrowany w tej uprawie.',
    message: 'Brak w rejestrze: {{crops}}.',
    uncertain: 'Rejestr podaje: {{crops}}. Sprawdź na etykiecie, czy to obejmuje Twoją uprawę.',
  },
  dose: {
    title: 'Dawka wyższa niż w rejestrze.',
    message: '{{crop}}: najwyżej {{limit}}.',
    noLimit: 'Dawki nie udało się porównać z rejestrem.',
    otherMeasure: 'Rejestr podaje dawkę w innej jednostce. Sprawdź, czy wybrana jest właściwa.',
    noWaterRate: 'Wpisz ilość wody, aby porównać dawkę z rejestrem.',
    severalLimits: 'Rejestr podaje kilka dawek. Sprawdź, która tu obowiązuje.',
    showText: 'Pokaż zapis z rejestru',
    hideText: 'Ukryj zapis z rejestru',
  },
  applications: {
    title: 'Za dużo zabiegów w sezonie.',
    message:
      '{{plotName}}: łącznie z tym – {{applicationCount}}, a limit dla tego środka to {{maxApplications}}.',
    withinLimit: 'zabieg\u00a0{{applicationCount}}\u00a0z\u00a0{{maxApplications}}',
  },
  passed: 'Zgodne: {{subjects}}',
  unknown: 'Nie sprawdzono: {{subjects}}',
  subjects: { permit: 'zezwolenie', crop: 'uprawa', dose: 'dawka', applications: 'limit zabiegów' },
  notLinked: 'Środek dodany ręcznie: zezwolenie, uprawa i dawka nie są sprawdzane.',
  registerUnavailable: 'Brak danych z rejestru. Nie sprawdzono zezwolenia, uprawy ani dawki.',
  wind: {
    title: 'Za silny wiatr.',
    message: 'Na otwartej przestrzeni wolno opryskiwać przy wietrze do {{limit}}.',
  },
  interval: {
    missing: 'Karencja nieznana ({{crop}}). Wpisz ją raz, a policzymy termin zbioru.',
    unknown: 'Karencja nieznana ({{crop}}).',
    type: 'Wpisz karencję',
    openLabel: 'Etykieta',
  },
  harvest: {
    until: 'Karencja do {{day}}',
    untilAtLeast: 'Karencja co najmniej do {{day}}',
    unknown: 'Karencja nieznana',
    passed: 'Po karencji',
    earliest: 'Zbiór najwcześniej {{day}}.',
    notBefore: 'Zbiór nie wcześniej niż {{day}}. Karencja części środków jest nieznana.',
    warningTitle: 'Karencja jeszcze trwa.',
    unknownMessage:
      'Nie znamy karencji co najmniej jednego środka użytego tu w tym sezonie. Sprawdź etykietę.',
    passedMessage: 'Karencja po zapisanych zabiegach już minęła.',
  },
};
