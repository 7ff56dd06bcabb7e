import { addNetworkStateListener } from 'expo-network';

import type { NetworkService } from '@/types/services';

export const networkService: NetworkService = {
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected === true),
    );
    return () => subscription.remove();
  },
};
