import {Share} from 'react-native';

import type {Sharing} from '../services/device';

export const sharing: Sharing = {
  async shareText(text: string): Promise<void> {
    await Share.share({message: text});
  },
};
