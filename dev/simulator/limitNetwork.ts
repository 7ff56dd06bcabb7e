import { EMULATOR_ORIGINS } from '@/dev/firebase/emulatorSettings';

/**
 * Wraps `fetch`, which carries all of the app's Firebase traffic. While offline, a new request is
 * not sent and the response to an earlier one is lost.
 */
export function limitNetwork(
  fetch: typeof globalThis.fetch,
  isOnline: () => boolean,
  onRequest?: (response: Promise<Response>) => void,
): typeof globalThis.fetch {
  function assertOnline(): void {
    if (!isOnline()) throw new TypeError('Network request failed');
  }

  return async (input, init) => {
    const url = input instanceof Request ? input.url : String(input);
    if (!EMULATOR_ORIGINS.some((origin) => url.startsWith(`${origin}/`))) {
      return fetch(input, init);
    }
    assertOnline();
    const response = fetch(input, init);
    onRequest?.(response);
    await response;
    assertOnline();
    return response;
  };
}
