import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";

/** Forwards a loopback port to PostgreSQL, so that a test can cause an outage for one server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port: databasePort } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  const proxy = createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, connect(Number(databasePort || 5432), hostname), socket, () =>
      socket.destroy(),
    );
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const { port } = proxy.address() as AddressInfo;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  return {
    url: proxyUrl.href,
    stop() {
      proxy.close();
      sockets.splice(0).forEach((socket) => socket.destroy());
    },
    restart: () => once(proxy.listen(port, "127.0.0.1"), "listening"),
  };
}
