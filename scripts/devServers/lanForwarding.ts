import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {networkInterfaces} from 'node:os';
import {LOOPBACK_HOST} from '../../dev/emulatorClient';

async function forwardPort(lanAddress: string, port: number): Promise<void> {
  const server = createServer(lanSocket => {
    const loopbackSocket = connect(port, LOOPBACK_HOST);
    lanSocket.on('error', () => loopbackSocket.destroy());
    loopbackSocket.on('error', () => lanSocket.destroy());
    lanSocket.pipe(loopbackSocket).pipe(lanSocket);
  });
  await once(server.listen(port, lanAddress), 'listening');
}

/** Serves the loopback `ports` on this machine's IPv4 addresses, and returns those. */
export async function forwardPortsToLan(ports: number[]): Promise<string[]> {
  const lanAddresses = Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({family, internal}) => family === 'IPv4' && !internal)
    .map(({address}) => address);
  if (lanAddresses.length === 0) {
    throw new Error('--lan needs a network interface with an IPv4 address');
  }
  for (const lanAddress of lanAddresses) {
    await Promise.all(ports.map(port => forwardPort(lanAddress, port)));
  }
  return lanAddresses;
}
