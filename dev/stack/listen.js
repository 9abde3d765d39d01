import { once } from 'node:events';
import { createServer } from 'node:http';

export const HOST = '127.0.0.1';

export async function listen(handler, wantedPort) {
  // Idle connections stay open, so that a busy machine never closes one under a caller.
  const server = createServer({ keepAliveTimeout: 0 }, handler).listen(
    wantedPort,
    HOST,
  );
  await once(server, 'listening');
  const { port } = server.address();
  return {
    port,
    url: `http://${HOST}:${port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
