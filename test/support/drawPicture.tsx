import {makeMutable} from 'react-native-reanimated';

import {monitorSettingsSlice} from '../../store/monitorSettings';
import {createPictureTransform} from '../../views/monitor/live-view/pictureTransform';
import {PictureDrawing} from '../../views/tools/picture/PictureDrawing';
import {createFrameImage, drawToBitmap} from './images';

/** Draws the live view at one pixel per point. A null `getPixelColor` stands for a missing frame. */
export function drawPicture(
  getPixelColor,
  settings,
  {
    streamSize = {width: 40, height: 10},
    viewSize = streamSize,
    isMirrored = false,
    focusCheckCenter = null,
  } = {},
) {
  return drawToBitmap(
    <PictureDrawing
      frame={makeMutable(
        getPixelColor && createFrameImage(getPixelColor, streamSize),
      )}
      streamSize={streamSize}
      transform={createPictureTransform({
        viewSize,
        pictureSize: streamSize,
        isMirrored,
        focusCheckCenter,
      })}
      settings={{...monitorSettingsSlice.getInitialState(), ...settings}}
      pixelRatio={1}
    />,
    viewSize,
  );
}
