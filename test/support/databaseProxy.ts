import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A loopback TCP proxy to PostgreSQL, so that a test breaks no connection but its own. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isForwarding = true;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source.setNoDelay());
    source.on('data', (data) => isForwarding && destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  function cutConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer((client) => {
    const upstream = connect(Number(port || 5432), hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: proxyUrl.href,
    cutConnections,
    /** Connections stay open and new ones are accepted, but no data passes. */
    startDroppingData: () => {
      isForwarding = false;
    },
    /** Also cuts the open connections, which have lost data. */
    stopDroppingData: () => {
      cutConnections();
      isForwarding = true;
    },
    stop: () => {
      server.close();
      cutConnections();
    },
  };
}
