export function throwNetworkError() {
  throw new TypeError('Network request failed');
}

/** A `fetch` that calls `handleRequest(request, sendRequest)`, which decides whether and when `baseFetch` runs. */
export const wrapFetch = (baseFetch, handleRequest) => async (input, init) =>
  handleRequest(
    {
      url: String(input),
      body: String(init?.body),
      headers: new Headers(init?.headers),
    },
    () => baseFetch(input, init),
  );

/** For each test of the calling file. It also silences the warnings that failed requests cause. */
export function interceptFetch(handleRequest) {
  const wrappedFetch = wrapFetch(globalThis.fetch, handleRequest);
  beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockImplementation(wrappedFetch);
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => jest.restoreAllMocks());
}
