import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the range from which a kernel hands out ports unasked.
const FIRST_PORT = 11_000;
const LAST_PORT = 15_999;

async function listens(socket) {
  try {
    await once(socket, 'listening');
    return true;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    return false;
  }
}

/**
 * A free TCP port that no other test takes while this process lives, even when
 * nothing listens on it. The UDP port of the same number is the reservation.
 */
export async function reservePort() {
  for (let port = FIRST_PORT; port <= LAST_PORT; port++) {
    const reservation = createSocket('udp4').unref();
    const probe = createServer();
    if (
      (await listens(reservation.bind(port, '127.0.0.1'))) &&
      (await listens(probe.listen(port, '127.0.0.1')))
    ) {
      await once(probe.close(), 'close');
      return port;
    }
    reservation.close();
  }
  throw new Error(`No port is free from ${FIRST_PORT} to ${LAST_PORT}.`);
}
