import { once } from 'node:events';
import net from 'node:net';

import { PORT_OFFSET, PORTS } from '../environment.js';
import { HOST } from '../settings.js';
import { CommandError } from './lifecycle.js';

/** Binds `application` (an Express app or a server) to loopback and returns its server. */
export const listenOnLoopback = async (application, port) => {
  const server = application.listen(port, HOST);
  await once(server, 'listening');
  return server;
};

export const isPortInUse = async (port) => {
  try {
    const server = await listenOnLoopback(net.createServer(), port);
    await once(server.close(), 'close');
    return false;
  } catch (error) {
    if (error.code === 'EADDRINUSE') return true;
    throw error;
  }
};

/** `portNames` are keys of PORTS. */
export const assertPortsFree = async (portNames) => {
  for (const name of portNames) {
    if (await isPortInUse(PORTS[name])) {
      throw new CommandError(
        `Port ${PORTS[name]} (${name}) is in use. Stop the process that listens on it, ` +
          `or choose other ports with LEIEBOK_PORT_OFFSET=${PORT_OFFSET + 100}.`,
      );
    }
  }
};
