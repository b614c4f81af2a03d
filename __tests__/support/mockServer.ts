import { once } from 'node:events';
import { createServer } from 'node:http';

/** A loopback server for this test file, which answers every request with the response last set. */
export function setUpMockServer() {
  const mock = { url: '', requests: [], response: { status: 200, body: {} } };
  const server = createServer((request, response) => {
    mock.requests.push(request);
    response.writeHead(mock.response.status, {
      'Content-Type': 'application/json',
      Connection: 'close',
    });
    response.end(JSON.stringify(mock.response.body));
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    mock.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    mock.requests = [];
  });
  afterAll(() => once(server.close(), 'close'));
  return mock;
}
