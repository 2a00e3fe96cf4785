import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, MINIMUM_TOUCH_SIZE} from '../../../helpers/theme';
import {useServices} from '../../../services/ServicesContext';
import {useCameraValue} from '../../../store/hooks';
import {ControlText} from '../ControlText';
import {formatElapsedTime} from '../details/recordingText';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {MultiTouchButton} from '../touch/MultiTouchButton';
import {useIsFeatureAvailable} from '../useIsFeatureAvailable';

const texts = messages.topBar;

/** Is red only while the camera reports that it records. `isNarrow` leaves out the word REC. */
export const RecordButton: FC<{isNarrow: boolean}> = ({isNarrow}) => {
  const {control} = useServices();
  const recordState = useCameraValue('recordState');
  const isRecording = useCameraValue('recording');
  const elapsedText = formatElapsedTime(useCameraValue('elapsedSeconds'));
  const isAvailable = useIsFeatureAvailable('record');

  const isPending = recordState === 'starting' || recordState === 'stopping';
  const stateText = {
    idle: texts.standby,
    starting: texts.recordPending,
    recording: isNarrow ? elapsedText : `${texts.recording} ${elapsedText}`,
    stopping: texts.recordPending,
  }[recordState];

  return (
    <MultiTouchButton
      aria-label={isRecording ? texts.stopRecording : texts.startRecording}
      aria-valuetext={stateText}
      aria-busy={isPending}
      disabled={!isAvailable}
      onPress={() => control.toggleRecording()}
      style={[overlayStyles.round, styles.button]}>
      <View
        style={[
          overlayStyles.surface,
          overlayStyles.pill,
          styles.pill,
          isRecording && isAvailable && styles.recordingPill,
        ]}>
        <View
          style={[
            overlayStyles.round,
            overlayStyles.centered,
            styles.ring,
            (isPending || !isAvailable) && overlayStyles.dimmed,
          ]}>
          <View style={isRecording ? styles.stopSymbol : styles.recordSymbol} />
        </View>
        <ControlText
          variant="number"
          color={isAvailable ? 'onDanger' : 'textDisabled'}>
          {stateText}
        </ControlText>
      </View>
    </MultiTouchButton>
  );
};

const styles = StyleSheet.create({
  button: {height: MINIMUM_TOUCH_SIZE, justifyContent: 'center'},
  pill: {gap: 8, height: 40, paddingLeft: 5},
  // White text needs the darker red for a contrast of 4.5:1.
  recordingPill: {
    backgroundColor: colors.danger,
    borderColor: colors.recording,
  },
  ring: {width: 28, height: 28, borderWidth: 2, borderColor: colors.onDanger},
  recordSymbol: {
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: colors.recording,
  },
  stopSymbol: {
    width: 12,
    height: 12,
    borderRadius: 3,
    backgroundColor: colors.onDanger,
  },
});
