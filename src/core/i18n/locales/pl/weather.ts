export const weather = {
  temperature: 'Temperatura',
  temperatureExample: 'np. 18',
  wind: 'Wiatr',
  windExample: 'np. 2',
  fetch: 'Pobierz temperaturę',
  credit: 'Dane pogodowe: Open-Meteo.com, CC BY 4.0',
  notCurrent: 'Pobieramy tylko bieżącą pogodę. Dla innego terminu wpisz ją ręcznie.',
  locationDenied: 'Brak dostępu do lokalizacji. Wpisz temperaturę ręcznie.',
  openSettings: 'Zezwól na lokalizację',
};
