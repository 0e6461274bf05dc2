export const contractors = {
  title: 'Wykonawcy',
  add: 'Dodaj wykonawcę',
  search: 'Szukaj wykonawcy',
  call: 'Zadzwoń',
  callNamed: 'Zadzwoń: {{name}}',
  callFailed: 'To urządzenie nie może dzwonić. Numer: {{phone}}',
  entries: 'Wpisy',
  noEntries: 'Wskaż tego wykonawcę w zabiegu albo pracy polowej, a wpis pojawi się tutaj.',
  empty: {
    title: 'Kto pracuje na Twoich polach?',
    message: 'Dodaj osoby i firmy, którym zlecasz opryski, cięcie albo koszenie.',
  },
  field: { label: 'Wykonawca', none: 'Bez wykonawcy' },
  editor: {
    newTitle: 'Nowy wykonawca',
    editTitle: 'Edycja wykonawcy',
    name: 'Imię i nazwisko lub firma',
    nameExample: 'np. Jan Kowalski',
    phone: 'Telefon',
    phoneExample: 'np. 600 100 200',
    phoneInvalid: 'Wpisz numer telefonu, np. 600 100 200.',
    notes: 'Notatki',
    notesExample: 'np. stawka, sprzęt, uprawnienia',
    save: 'Zapisz wykonawcę',
    saved: 'Wykonawca zapisany',
  },
  deletion: {
    title: 'Usunąć wykonawcę „{{name}}”?',
    message:
      'Wpisy zostaną w dzienniku. Zabiegi zachowają nazwę wykonawcy, a pozostałe wpisy ją stracą.',
    deleted: 'Wykonawca usunięty',
  },
};
