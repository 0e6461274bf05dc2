import { redactError } from './redactError';

const NOTE = 'Score 250 EC na kwaterze Gala';

function serializeError(error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

test.each([
  ['message', new Error(`Cannot save ${NOTE}`)],
  ['cause', new Error('Save failed', { cause: new Error(NOTE) })],
  ['attached request', Object.assign(new Error('Request failed'), { config: { data: NOTE } })],
  ['message line that looks like a frame', new Error(`Bad note:\n    at ${NOTE} 06:15:00`)],
  ['thrown string', NOTE],
  ['thrown object', { notes: NOTE }],
])('drops entry contents from the %s', (_location, error) => {
  expect(serializeError(redactError(error))).not.toContain('Gala');
});

test('keeps the class name and the stack frames', () => {
  const error = new TypeError(NOTE);
  error.stack = [
    `TypeError: ${NOTE}`,
    '    at saveEntry (address at index.android.bundle:1:52031)',
    '    at forEach (native)',
  ].join('\n');

  expect(redactError(error).stack.split('\n')).toEqual([
    'Error: TypeError',
    '    at saveEntry (address at index.android.bundle:1:52031)',
    '    at forEach (native)',
  ]);
});
