import { once } from 'node:events';
import net from 'node:net';
import { networkInterfaces } from 'node:os';

export async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The address at which a phone reaches this computer. LAN_ADDRESS chooses among several. */
export function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.LAN_ADDRESS ?? lanInterface?.address;
  if (!address) throw new Error('--lan found no IPv4 address. Join a network, or set LAN_ADDRESS.');
  return address;
}
