import {renderHook} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {setPlatform} from '../test/support/setPlatform';
import {useAnnouncement} from './useAnnouncement';

it.each([
  ['iOS', ['Saved to A', 'Slot empty']],
  ['Android 12', []],
])('on %s announces %j', (platform, expectedTexts) => {
  setPlatform(platform);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();
  const {rerender} = renderHook(useAnnouncement);

  for (const text of ['Saved to A', 'Saved to A', undefined, 'Slot empty']) {
    rerender(text);
  }

  expect(announce.mock.calls.flat()).toEqual(expectedTexts);
});
