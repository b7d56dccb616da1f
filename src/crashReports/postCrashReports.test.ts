import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { createCrashReport } from './crashReport';
import { parseEndpointUrl, postCrashReports } from './postCrashReports';

const REPORTS = [createCrashReport(new Error(), { appVersion: '1', platform: 'ios' }, new Date())];

describe('postCrashReports', () => {
  let server: Server;

  /** Returns the URL of a server on loopback. */
  async function startServer(handleRequest: RequestListener): Promise<string> {
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  }

  beforeAll(() => {
    // jest-expo installs Expo's fetch, whose native half is absent; Node's own opens real sockets.
    globalThis.fetch = runInThisContext('fetch');
  });

  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  it('posts the reports as JSON', async () => {
    const requests: unknown[] = [];
    const url = await startServer(async (request, response) => {
      const { method, headers } = request;
      requests.push({ method, contentType: headers['content-type'], body: await json(request) });
      response.writeHead(204).end();
    });
    expect(await postCrashReports(url, REPORTS)).toBe(true);
    expect(requests).toEqual([
      { method: 'POST', contentType: 'application/json', body: { reports: REPORTS } },
    ]);
  });

  it('resolves to false on an error status', async () => {
    const url = await startServer((_request, response) => response.writeHead(500).end());
    expect(await postCrashReports(url, REPORTS)).toBe(false);
  });

  it('resolves to false when the connection is reset', async () => {
    const url = await startServer((request) => request.socket.destroy());
    expect(await postCrashReports(url, REPORTS)).toBe(false);
  });

  it('resolves to false when the server does not respond within the timeout', async () => {
    const url = await startServer(() => {});
    expect(await postCrashReports(url, REPORTS, 50)).toBe(false);
  });
});

describe('parseEndpointUrl', () => {
  it('accepts an HTTPS URL', () => {
    expect(parseEndpointUrl('https://127.0.0.1/reports')).toBe('https://127.0.0.1/reports');
  });

  it.each([undefined, '', 'http://127.0.0.1/reports'])('disables sending for %j', (setting) => {
    expect(parseEndpointUrl(setting)).toBeNull();
  });
});
