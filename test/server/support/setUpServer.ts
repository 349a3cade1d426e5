import {START_TIME} from '../../support/clock';
import {startTestServer, type TestServer} from '../../support/testServer';

/** One server for the test file. The returned object is filled before the first test. */
export function setUpServer() {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  beforeEach(() => server.setTime(START_TIME));
  afterAll(() => server.close());
  return server;
}
