import { once } from 'node:events';
import { createServer } from 'node:net';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];

export async function isPortInUse(port: number): Promise<boolean> {
  for (const host of LOOPBACK_ADDRESSES) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
      await once(server.close(), 'close');
    } catch (error) {
      // Any other error means that the host lacks this address family.
      if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return true;
    }
  }
  return false;
}
