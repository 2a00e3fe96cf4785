import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on a small phone, in landscape, and when large text leaves room for as few lines. */
export function useIsWindowShort(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
