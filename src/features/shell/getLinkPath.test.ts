import { getLinkPath } from './getLinkPath';

test.each([
  ['kroplik://entries/42', '/entries/42'],
  ['kroplik:///calendar', '/calendar'],
  ['https://kroplik.example/plots/new?parentId=7', '/plots/new?parentId=7'],
  ['https://kroplik.example/', null],
  ['https://kroplik.example/sign-in/code', null],
  ['https://kroplik.example//other.example', null],
])('the route of %s is %s', (url, expected) => {
  expect(getLinkPath(url)).toBe(expected);
});
