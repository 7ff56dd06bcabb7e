import { Share } from 'react-native';

import type { ShareService } from '@/types/services';

export const shareService: ShareService = {
  async shareLink({ message, url }) {
    // Android ignores the `url` field.
    await Share.share({ message: `${message}\n${url}` });
  },
};
