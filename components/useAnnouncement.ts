import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Makes VoiceOver read each new `text`, because `aria-live` has an effect only on Android. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
