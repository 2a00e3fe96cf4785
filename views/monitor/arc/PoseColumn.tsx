import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Readout} from '../../../components/Readout';
import {formatDegrees} from '../../../helpers/format';
import type {Rect} from '../../../helpers/geometry';
import {radii} from '../../../helpers/theme';
import {useServices} from '../../../services/ServicesContext';
import {selectIsControlAvailable} from '../../../store/connection';
import {useAppSelector, useCameraValue} from '../../../store/hooks';
import {selectPictureSize} from '../../../store/video';
import {selectCardTimeText, selectFormatText} from '../details/recordingText';
import {getRectStyle} from '../layout/getRectStyle';
import {isWidePicture} from '../layout/portraitLayout';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {RoundButton} from '../RoundButton';
import {useIsFeatureAvailable} from '../useIsFeatureAvailable';

const AngleReadout: FC<{axis: 'pan' | 'tilt'}> = ({axis}) => (
  <Readout
    label={messages.details[axis]}
    value={formatDegrees(useCameraValue(axis))}
  />
);

/** Card time, pan, tilt and Recenter, to the left of the arc in portrait. */
export const PoseColumn: FC<{rect: Rect}> = ({rect}) => {
  const {control} = useServices();
  const isControlAvailable = useAppSelector(selectIsControlAvailable);
  const canRecenter = useIsFeatureAvailable('recenter');
  const formatText = useAppSelector(selectFormatText);
  const cardTimeText = useAppSelector(selectCardTimeText);
  const isOverPicture = !isWidePicture(useAppSelector(selectPictureSize));

  return (
    <View
      style={[
        getRectStyle(rect),
        overlayStyles.pointerEventsBoxNone,
        styles.column,
      ]}>
      <View
        style={[
          isOverPicture && overlayStyles.surface,
          overlayStyles.pointerEventsNone,
          styles.readouts,
          !isControlAvailable && overlayStyles.dimmed,
        ]}>
        {formatText !== null && (
          <Readout label={formatText} value={cardTimeText} />
        )}
        <AngleReadout axis="pan" />
        <AngleReadout axis="tilt" />
      </View>
      <RoundButton
        label={messages.details.recenter}
        icon="aim"
        disabled={!canRecenter}
        onPress={() => control.recenterGimbal()}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  column: {alignItems: 'center', justifyContent: 'flex-end', gap: 8},
  readouts: {
    alignSelf: 'stretch',
    gap: 12,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
});
