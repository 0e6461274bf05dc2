export const auth = {
  signIn: {
    title: 'Dziennik oprysków, zawsze pod ręką.',
    message:
      'Zapisuj zabiegi w sadzie, także bez zasięgu. Ewidencję do kontroli pobierzesz w chwilę.',
    email: 'Adres e-mail',
    emailPlaceholder: 'np. sad@example.com',
    hint: 'Wyślemy 6-cyfrowy kod. Hasło nie jest potrzebne.',
    sendCode: 'Wyślij kod',
    invalidEmail: 'Wpisz pełny adres e-mail, np. sad@example.com.',
    mailUnavailable: 'Nie udało się wysłać wiadomości. Spróbuj ponownie za chwilę.',
    expired: 'Zaloguj się ponownie. Niewysłane wpisy czekają bezpiecznie na tym urządzeniu.',
  },
  code: {
    title: 'Sprawdź pocztę',
    message: 'Wysłaliśmy 6-cyfrowy kod na adres {{email}}.',
    label: 'Kod z wiadomości',
    hint: 'Kod jest ważny 10 minut. Nie widzisz wiadomości? Zajrzyj do spamu.',
    submit: 'Zaloguj się',
    incomplete: 'Wpisz wszystkie 6 cyfr.',
    invalid: 'Kod jest błędny albo wygasł. Sprawdź cyfry lub wyślij nowy.',
    resend: 'Wyślij nowy kod',
    resendIn: 'Nowy kod wyślesz za {{seconds}} s',
    resent: 'Wysłaliśmy nowy kod',
  },
  onboarding: {
    title: 'Poznajmy się',
    message: 'Dopasujemy dziennik do Twojej pracy. Wszystko zmienisz później w ustawieniach.',
    submit: 'Otwórz dziennik',
    changeAccount: 'Użyj innego adresu e-mail',
  },
  profile: {
    userType: 'Jak uprawiasz?',
    userTypes: {
      pro: { title: 'Zawodowo', message: 'Sad lub gospodarstwo, z ewidencją do kontroli' },
      hobby: { title: 'Hobbystycznie', message: 'Ogród lub działka, bez urzędowych rubryk' },
    },
    farmName: 'Nazwa gospodarstwa',
    farmNamePlaceholder: 'np. Sad pod Lasem',
    farmNameHint: 'Pojawi się w nagłówku wydruków.',
    areaUnit: 'Jednostka powierzchni',
    areaUnits: { ha: 'Hektary', a: 'Ary' },
  },
  storageError: {
    title: 'Nie można otworzyć dziennika',
    message:
      'Urządzenie nie udostępniło zapisanych danych. Nic nie zostało usunięte. Zwolnij trochę miejsca i spróbuj ponownie.',
  },
};
