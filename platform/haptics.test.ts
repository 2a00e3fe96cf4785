import {trigger} from 'react-native-haptic-feedback';

import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it.each([
  ['tick', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])("plays %s as %s, subject to the system's settings", (effect, expected) => {
  haptics.playEffect(effect);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});
