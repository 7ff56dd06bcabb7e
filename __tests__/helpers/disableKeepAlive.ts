/**
 * An emulator closes a connection that is idle for 5 s. A test that blocks the event loop for longer
 * would send its next request on that closed socket.
 */
export const disableKeepAlive = (fetchFunction) => (url, init) => {
  const headers = Object.fromEntries(new Headers(init?.headers));
  return fetchFunction(url, {
    ...init,
    headers: { ...headers, connection: 'close' },
  });
};
