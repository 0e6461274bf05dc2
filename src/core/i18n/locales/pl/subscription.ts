export const subscription = {
  title: 'Abonament',
  headline: 'Cały sezon w\u00a0jednym dzienniku.',
  buy: 'Kup abonament',
  restore: 'Przywróć zakup',
  checkPayment: 'Sprawdź płatność',
  activated: 'Abonament jest aktywny. Dziękujemy!',
  stores: { apple: 'App Store', google: 'Google Play' },
  trial: {
    label: 'Wykorzystane wpisy próbne',
    remaining_one: 'Bez opłat dodasz jeszcze {{count}} wpis.',
    remaining_few: 'Bez opłat dodasz jeszcze {{count}} wpisy.',
    remaining_many: 'Bez opłat dodasz jeszcze {{count}} wpisów.',
    remaining_other: 'Bez opłat dodasz jeszcze {{count}} wpisu.',
    exhausted: 'Kolejne wpisy wymagają abonamentu. Dotychczasowe zostają z Tobą.',
  },
  expired: {
    title: 'Abonament wygasł.',
    titleWithDay: 'Abonament wygasł {{day}}.',
    message: 'Swoje wpisy nadal możesz przeglądać, poprawiać i eksportować.',
  },
  active: {
    title: 'Abonament jest aktywny',
    paidUntil: 'Opłacony do {{day}}',
    manage: 'Zarządzaj abonamentem',
    manageOnPhone:
      'Abonament zmienisz lub anulujesz na telefonie, w sklepie, w którym został kupiony: App Store albo Google Play.',
  },
  plan: {
    name: 'Abonament roczny',
    perYear: 'za rok',
    loading: 'Pobieramy cenę ze sklepu…',
    noPrice: 'Cena pojawi się po połączeniu ze sklepem.',
  },
  benefits: {
    entries: 'Wszystkie wpisy bez limitu',
    record: 'Pełna historia pól do eksportu',
    devices: 'Na telefonie i w przeglądarce',
  },
  buyOnPhone: {
    title: 'Abonament kupisz na telefonie.',
    message:
      'Zaloguj się tym samym adresem w aplikacji Kroplik i wybierz Więcej, a potem Abonament. Tutaj zadziała od razu.',
  },
  problems: {
    pending: {
      title: 'Płatność czeka na potwierdzenie.',
      message: 'Abonament włączy się sam, gdy {{store}} ją zatwierdzi.',
    },
    unconfirmed: {
      title: 'Zakup czeka na potwierdzenie.',
      message: 'Nie płać drugi raz. Dokończymy, gdy wróci połączenie z serwerem.',
    },
    expired: { title: 'Poprzedni abonament już wygasł.', message: 'Możesz kupić go ponownie.' },
    notFound: {
      title: 'Nie znaleźliśmy zakupu.',
      message: 'Sprawdź, czy w {{store}} używasz konta, z którego go opłacono.',
    },
    otherAccount: {
      title: 'Ten zakup należy do innego konta.',
      message: 'Zaloguj się adresem e-mail użytym przy zakupie.',
    },
    storeUnavailable: {
      title: 'Sklep {{store}} jest niedostępny.',
      message: 'Sprawdź zasięg i spróbuj ponownie.',
    },
    refused: {
      title: 'Płatność się nie powiodła.',
      message: 'Sprawdź metodę płatności w {{store}} i spróbuj ponownie.',
    },
    invalid: {
      title: 'Nie udało się zweryfikować zakupu.',
      message: 'Jeśli pobrano opłatę, poproś o zwrot w {{store}}.',
    },
  },
  renewalTerms: {
    apple:
      'Opłatę pobiera App Store. Abonament odnawia się automatycznie co rok, chyba że anulujesz go w ustawieniach konta Apple co najmniej 24 godziny przed końcem okresu. Po anulowaniu działa do końca opłaconego roku.',
    google:
      'Opłatę pobiera Google Play. Abonament odnawia się automatycznie co rok, dopóki nie anulujesz go w Google Play. Po anulowaniu działa do końca opłaconego roku.',
  },
  links: { terms: 'Regulamin', privacy: 'Polityka prywatności' },
};
