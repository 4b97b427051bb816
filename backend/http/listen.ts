import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { CommandError, reasonOf } from '../config/CommandError';

export interface Listener {
  url: string;
  /** Until this is called, every request gets 503. */
  serve(handler: RequestListener): void;
  /** Lets requests in progress finish, for a few seconds. */
  close: () => Promise<void>;
}

export const GRACE_MS = 5000;

/** A wildcard is no address to give out, so this machine's own stands in for it. */
function reachableHost(host: string): string {
  if (host !== '0.0.0.0' && host !== '::')
    return isIPv6(host) ? `[${host}]` : host;
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  return outward?.address ?? '127.0.0.1';
}

function explain(error: unknown, host: string, port: number): CommandError {
  const { code } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE')
    return new CommandError(`PORT: ${port} is already in use on ${host}.`);
  const setting = code === 'EACCES' ? 'PORT' : 'HOST';
  return new CommandError(
    `${setting}: cannot listen on ${host}:${port}: ${reasonOf(error)}`,
  );
}

export async function listen(host: string, port: number): Promise<Listener> {
  let handle: RequestListener = (_request, response) =>
    response.writeHead(503).end();
  // A 200 MiB album on a slow line takes far longer than Node's five minutes.
  const server = createServer(
    { requestTimeout: 120 * 60_000, keepAliveTimeout: 65_000 },
    (request, response) => handle(request, response),
  );
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw explain(error, host, port);
  }
  return {
    url: `http://${reachableHost(host)}:${(server.address() as AddressInfo).port}`,
    serve: (handler) => (handle = handler),
    async close() {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
