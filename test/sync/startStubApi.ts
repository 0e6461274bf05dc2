import { createServer } from 'node:http';

/**
 * Starts an HTTP server on a free loopback port. `respond` receives {method, path, token, body} and
 * returns [status, body], or null to drop the connection.
 */
export async function startStubApi(respond) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const text = Buffer.concat(await incoming.toArray()).toString();
    const request = {
      method: incoming.method,
      path: incoming.url.split('?')[0],
      token: incoming.headers.authorization?.replace('Bearer ', ''),
      body: text ? JSON.parse(text) : null,
    };
    requests.push(request);
    const response = respond(request);
    if (!response) return outgoing.destroy();
    outgoing.writeHead(response[0], { 'Content-Type': 'application/json', Connection: 'close' });
    outgoing.end(JSON.stringify(response[1]));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    requests,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
