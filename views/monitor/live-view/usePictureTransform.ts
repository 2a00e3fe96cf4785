import {useMemo} from 'react';

import type {Size} from '../../../helpers/geometry';
import {useAppSelector, useCameraValue} from '../../../store/hooks';
import {selectFocusCheckCenter} from '../../../store/monitor';
import {selectMonitorSettings} from '../../../store/monitorSettings';
import {selectPictureSize} from '../../../store/video';
import {WIDE_PICTURE} from '../layout/metrics';
import {
  createPictureTransform,
  type PictureTransform,
} from './pictureTransform';

export function usePictureTransform({width, height}: Size): PictureTransform {
  const pictureSize = useAppSelector(selectPictureSize) ?? WIDE_PICTURE;
  const isMirrored = useCameraValue('isPictureMirrored');
  const focusCheckCenter = useAppSelector(state =>
    selectMonitorSettings(state).focusCheck
      ? selectFocusCheckCenter(state)
      : null,
  );
  return useMemo(
    () =>
      createPictureTransform({
        viewSize: {width, height},
        pictureSize,
        isMirrored,
        focusCheckCenter,
      }),
    [width, height, pictureSize, isMirrored, focusCheckCenter],
  );
}
