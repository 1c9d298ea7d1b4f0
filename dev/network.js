import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { networkInterfaces } from 'node:os';

// Below the ephemeral range, from which the kernel could give the port to another socket before
// the caller binds it, or while the caller restarts.
const FIRST_PORT = 12_000;
const PORT_COUNT = 20_000;

let portIndex = randomInt(PORT_COUNT);

export async function findFreePort() {
  const port = FIRST_PORT + (portIndex++ % PORT_COUNT);
  const server = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return findFreePort();
  }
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
