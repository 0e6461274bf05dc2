import { checkWind } from './checkWind';

test.each([
  ['4', 'surface', 'ok'],
  ['4.1', 'surface', 'warning'],
  ['4.1', null, 'warning'],
  ['9', 'closedSpace', 'ok'],
  [null, 'surface', 'unknown'],
])('wind of %s m/s with use type %s is %s', (windMs, useType, expectedStatus) => {
  expect(checkWind({ windMs, useType })).toEqual({ status: expectedStatus });
});
