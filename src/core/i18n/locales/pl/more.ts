export const more = {
  farm: 'Gospodarstwo',
  tools: 'Narzędzia',
  account: 'Konto',
  data: 'Dane',
  links: {
    export: { title: 'Eksport', subtitle: 'Excel, CSV lub PDF' },
    purchases: { title: 'Zakupy', subtitle: 'Środki, nawozy i faktury' },
    analytics: { title: 'Analizy', subtitle: 'Wydatki, zabiegi i zbiory' },
    contractors: { title: 'Wykonawcy', subtitle: 'Osoby i firmy' },
    calculator: { title: 'Kalkulator oprysku', subtitle: 'Woda, środek i zbiorniki' },
    notSent: { title: 'Niewysłane', subtitle: 'Zmiany, które czekają na wysłanie' },
    deletedEntries: { title: 'Usunięte wpisy', subtitle: 'Do przywrócenia przez 30 dni' },
    threats: { title: 'Agrofagi', subtitle: 'Szkodniki, choroby i chwasty' },
  },
  subscription: 'Abonament',
  subscriptionStatus: {
    trial: 'Wersja próbna · wpisy: {{used}}/{{limit}}',
    active: 'Aktywny',
    expired: 'Wygasł',
  },
};
