import { once } from 'node:events';
import { createServer } from 'node:net';

import { isPortInUse } from '@/dev/scripts/isPortInUse';

test('reports a port as in use only while a server listens on it', async () => {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  const wasInUse = await isPortInUse(port);
  await once(server.close(), 'close');

  expect(wasInUse).toBe(true);
  expect(await isPortInUse(port)).toBe(false);
});
