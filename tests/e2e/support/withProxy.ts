import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test as base } from './test';

type Answer = { status: number; body: string; type?: string | null } | null;

interface Proxy {
  url: string;
  /** Null passes the request on to the backend. */
  answer: (path: string) => Answer | Promise<Answer>;
}

/** Adds a reverse proxy in front of the backend. Unlike `page.route`, it also sees a service worker's requests. */
export const test = base.extend<{ reverseProxy: Proxy }>({
  async reverseProxy({ backend }, use) {
    const proxy: Proxy = { url: '', answer: () => null };
    const server = createServer(async (request, response) => {
      const { url = '/', method, headers } = request;
      const answer = await proxy.answer(url);
      if (answer) {
        const type = answer.type ?? 'text/html';
        response.writeHead(answer.status, { 'Content-Type': type });
        return response.end(answer.body);
      }
      const onward = forward(backend.url + url, { method, headers }, (reply) =>
        reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
      );
      request.pipe(onward.on('error', () => response.destroy()));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    proxy.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    await use(proxy);
    server.close().closeAllConnections();
  },
});
