import { once } from 'node:events';
import { createServer } from 'node:http';

/** A local HTTP server in place of a store's API. A path without a response gives 404. */
export function setUpStoreApi() {
  const responsesByPath = new Map();
  const storeApi = {
    url: null,
    requests: [],
    setResponse: (path, body, statusCode = 200) => responsesByPath.set(path, { body, statusCode }),
  };
  const server = createServer(({ url, headers }, response) => {
    storeApi.requests.push({ url, authorization: headers.authorization });
    const { body, statusCode } = responsesByPath.get(url) ?? { body: {}, statusCode: 404 };
    response
      .writeHead(statusCode, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body));
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    storeApi.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    responsesByPath.clear();
    storeApi.requests = [];
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return storeApi;
}
