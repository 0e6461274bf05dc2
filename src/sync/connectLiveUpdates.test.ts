import { connectLiveUpdates } from './connectLiveUpdates';

let sockets;
let onChange;
let disconnect;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = function (url) {
    sockets.push(Object.assign(this, { url, send: jest.fn(), close: jest.fn() }));
  };
  onChange = jest.fn();
  disconnect = connectLiveUpdates('https://kroplik.example/api', 'secret', onChange);
});
afterEach(() => jest.useRealTimers());

test('sends the token in the first message and not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://kroplik.example/api/live');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test('resolves a relative API address against the origin of the page', () => {
  globalThis.location = { origin: 'https://app.kroplik.example' };

  connectLiveUpdates('/api', 'secret', onChange);

  expect(sockets[1].url).toBe('wss://app.kroplik.example/api/live');
});

test('reconnects after the server closes the socket', () => {
  sockets[0].onclose({ code: 1006 });

  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(2);
});

test('does not reconnect after a disconnect', () => {
  sockets[0].onclose({ code: 1006 });

  disconnect();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});

test('requests a sync when the server closes the socket for a revoked token', () => {
  sockets[0].onclose({ code: 4401 });

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('requests no sync when the connection drops', () => {
  sockets[0].onclose({ code: 1006 });

  expect(onChange).not.toHaveBeenCalled();
});
