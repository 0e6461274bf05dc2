export const weather = {
  temperature: 'Temperature',
  temperatureExample: 'e.g. 18',
  wind: 'Wind',
  windExample: 'e.g. 2',
  fetch: 'Get temperature',
  credit: 'Weather data: Open-Meteo.com, CC BY 4.0',
  notCurrent: 'Only the current weather can be fetched. For another time, type it in.',
  locationDenied: 'Location access is off. Type the temperature in.',
  openSettings: 'Allow location',
};
