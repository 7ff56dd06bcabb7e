import { EMULATOR_ORIGINS } from '@/dev/firebase/emulatorSettings';
import { limitNetwork } from '@/dev/simulator/limitNetwork';

describe.each(EMULATOR_ORIGINS)('a request to %s', (origin) => {
  const url = `${origin}/path`;

  test('is not sent while offline', async () => {
    const sendRequest = jest.fn();
    const limitedFetch = limitNetwork(sendRequest, () => false);
    for (const input of [url, new URL(url), new Request(url)]) {
      await expect(limitedFetch(input)).rejects.toThrow(TypeError);
    }
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('loses its response if the network fails first', async () => {
    let isOnline = true;
    const limitedFetch = limitNetwork(
      async () => 'response',
      () => isOnline,
    );
    await expect(limitedFetch(url)).resolves.toBe('response');

    const response = limitedFetch(url);
    isOnline = false;
    await expect(response).rejects.toThrow(TypeError);
  });
});

test("loads the app's own assets while offline", async () => {
  const limitedFetch = limitNetwork(
    async () => 'response',
    () => false,
  );
  await expect(limitedFetch('/assets/font.ttf')).resolves.toBe('response');
});
