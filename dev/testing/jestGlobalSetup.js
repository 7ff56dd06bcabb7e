/* global __filename */
const tsx = require('tsx/cjs/api');

module.exports = async () => {
  // Jest applies no moduleNameMapper to a global setup, so tsx resolves the `@/` imports.
  const { startEmulators } = tsx.require(
    '../firebase/startEmulators.ts',
    __filename,
  );
  globalThis.stopEmulators = await startEmulators();
};
