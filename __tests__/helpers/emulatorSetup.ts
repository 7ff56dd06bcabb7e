import { disableKeepAlive } from '@/__tests__/helpers/disableKeepAlive';

globalThis.fetch = disableKeepAlive(globalThis.fetch);
