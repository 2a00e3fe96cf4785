import {type FC, memo} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Rect} from '../../../helpers/geometry';
import {colors} from '../../../helpers/theme';
import {useAppSelector} from '../../../store/hooks';
import {selectPictureSize} from '../../../store/video';
import {PictureCanvas} from '../../tools/PictureCanvas';
import {getRectStyle} from '../layout/getRectStyle';
import {messages} from '../messages';
import {
  selectIsPictureShown,
  selectMonitorStatus,
} from '../status/monitorStatus';
import {TouchArea} from '../touch/TouchArea';
import {PictureMarks} from './PictureMarks';
import {useLiveViewGestures} from './useLiveViewGestures';
import {usePictureTransform} from './usePictureTransform';

/** Each render of the canvas records its Skia scene again. */
const MemoizedPictureCanvas = memo(PictureCanvas);

/** The picture with the gesture layer over it. A picture that is not live is dimmed. */
export const LiveView: FC<{rect: Rect}> = ({rect}) => {
  const transform = usePictureTransform(rect);
  const {handlers, ...marks} = useLiveViewGestures(transform);
  const isLive = useAppSelector(selectMonitorStatus) === 'live';
  const isPictureShown = useAppSelector(selectIsPictureShown);
  const hasPicture = useAppSelector(selectPictureSize) !== null;

  return (
    <View style={[getRectStyle(rect), styles.view]}>
      <MemoizedPictureCanvas transform={transform} />
      {!isLive && (
        <View
          style={[
            getRectStyle(transform.visibleRect),
            hasPicture ? styles.scrim : styles.blank,
          ]}
        />
      )}
      {isPictureShown && <PictureMarks transform={transform} {...marks} />}
      <TouchArea
        accessible
        role="img"
        aria-label={messages.liveView.label}
        handlers={handlers}
        disabled={!isPictureShown}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  view: {overflow: 'hidden'},
  blank: {backgroundColor: colors.overlay},
  scrim: {backgroundColor: colors.scrim},
});
