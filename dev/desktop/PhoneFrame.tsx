import type {FC, Ref} from 'react';
import {useWindowDimensions} from 'react-native';

const PORTRAIT = {width: 390, height: 844};
const LANDSCAPE = {width: 844, height: 390};
/** The part of the window's size that the panel, the bezel and the margins use. */
const RESERVED_SIZE = {width: 440, height: 72};

interface PhoneFrameProps {
  ref: Ref<HTMLIFrameElement>;
  url: string;
  isLandscape: boolean;
}

/** An iframe, so that the app's window has a phone's dimensions. */
export const PhoneFrame: FC<PhoneFrameProps> = ({ref, url, isLandscape}) => {
  const windowSize = useWindowDimensions();
  const size = isLandscape ? LANDSCAPE : PORTRAIT;
  const scale = Math.min(
    1,
    (windowSize.width - RESERVED_SIZE.width) / size.width,
    (windowSize.height - RESERVED_SIZE.height) / size.height,
  );
  return (
    <main className="stage">
      <iframe
        ref={ref}
        title="Panbar"
        src={url}
        style={{...size, transform: `scale(${scale})`}}
      />
    </main>
  );
};
