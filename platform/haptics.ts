import {trigger} from 'react-native-haptic-feedback';

import type {HapticEffect, Haptics} from '../services/device';

const FEEDBACK_TYPES = {
  tick: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  playEffect(effect: HapticEffect): void {
    trigger(FEEDBACK_TYPES[effect]);
  },
};
