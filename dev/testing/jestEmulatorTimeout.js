/* global jest */
// The emulator starts a process for each function on its first call.
jest.setTimeout(120_000);
