export const settings = {
  title: 'Ustawienia',
  profile: 'Profil',
  profileSaved: 'Profil zapisany',
  app: 'Aplikacja',
  leadTime: 'Przypomnienia',
  language: { title: 'Język', system: 'Jak w urządzeniu', pl: 'Polski', en: 'English' },
  theme: { title: 'Wygląd', system: 'Jak w urządzeniu', light: 'Jasny', dark: 'Ciemny' },
  signOut: {
    action: 'Wyloguj się',
    title: 'Wylogować z tego urządzenia?',
    message: 'Dziennik zostaje na Twoim koncie. Do ponownego logowania potrzebny jest zasięg.',
    unsent_one:
      '{{count}} zmiana nie trafiła jeszcze na serwer. Wyślemy ją dopiero po ponownym zalogowaniu na tym urządzeniu.',
    unsent_few:
      '{{count}} zmiany nie trafiły jeszcze na serwer. Wyślemy je dopiero po ponownym zalogowaniu na tym urządzeniu.',
    unsent_many:
      '{{count}} zmian nie trafiło jeszcze na serwer. Wyślemy je dopiero po ponownym zalogowaniu na tym urządzeniu.',
    unsent_other:
      '{{count}} zmiany nie trafiło jeszcze na serwer. Wyślemy je dopiero po ponownym zalogowaniu na tym urządzeniu.',
  },
  deleteAccount: {
    action: 'Usuń konto',
    screenTitle: 'Usuwanie konta',
    title: 'Najpierw zachowaj swój dziennik',
    message:
      'Razem z kontem usuniemy wszystkie wpisy z historią zmian, pola, środki, zakupy i wykonawców. Nie da się ich odzyskać.',
    dutyTitle: 'Ewidencję trzeba przechowywać 3 lata.',
    dutyMessage:
      'Ten obowiązek trwa także po usunięciu konta. Pobierz ewidencję w pliku Excel lub CSV.',
    subscription:
      'Usunięcie konta nie anuluje abonamentu. Wyłącz odnawianie w App Store lub Google Play.',
    exportFirst: 'Eksportuj dziennik',
    confirmTitle: 'Usunąć konto {{email}}?',
    confirmMessage: 'Wszystkie dane znikną z serwera i z tego urządzenia. Tego nie można cofnąć.',
    confirm: 'Usuń konto na zawsze',
    deleted: 'Konto zostało usunięte',
  },
  credits: {
    title: 'Źródła danych',
    disclaimer: 'Kroplik pomaga prowadzić ewidencję, ale wiążąca jest zawsze etykieta środka.',
    register: {
      title: 'Rejestr środków i etykiety',
      message:
        'Ministerstwo Rolnictwa i Rozwoju Wsi, dane publiczne (CC BY 4.0). Datę wydania podajemy przy każdym środku.',
    },
    eppo: {
      title: 'Kody upraw i nazwy łacińskie',
      message: 'EPPO Global Database, listopad 2025.',
    },
    bbch: {
      title: 'Fazy rozwojowe',
      message: 'Skale BBCH według list kodów niemieckiego urzędu BVL, z naszymi opisami.',
    },
    threats: {
      title: 'Opisy agrofagów',
      message: 'Napisał je model językowy. Mają charakter pomocniczy i nie zastępują diagnozy.',
    },
    weather: { title: 'Temperatura i wiatr', message: 'Open-Meteo (CC BY 4.0).' },
    design: {
      title: 'Kroje pisma i ikony',
      message: 'Inter i Source Serif 4 (SIL Open Font License), Lucide (ISC).',
    },
    version: 'Kroplik {{version}}',
  },
};
