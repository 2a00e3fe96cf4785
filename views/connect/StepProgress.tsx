import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ConnectionStep} from '../../camera/connection/CameraConnection';
import {AppText} from '../../components/AppText';
import {colors, fontScaleLimits, radii} from '../../helpers/theme';
import {messages} from './messages';

const SEGMENTS = ['bluetooth', 'pairing', 'wifi', 'video'] as const;

interface StepProgressProps {
  step: ConnectionStep;
  hasFailed: boolean;
}

export const StepProgress: FC<StepProgressProps> = ({step, hasFailed}) => {
  const currentSegment = step === 'approval' ? 'pairing' : step;
  const currentIndex = SEGMENTS.indexOf(currentSegment);
  const currentStyle = hasFailed ? styles.failedBar : styles.activeBar;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={messages.progress}
      aria-valuetext={messages.segments[currentSegment]}
      style={styles.segments}>
      {SEGMENTS.map((segment, index) => (
        <View key={segment} style={styles.segment}>
          <View
            style={[
              styles.bar,
              index < currentIndex && styles.completedBar,
              index === currentIndex && currentStyle,
            ]}
          />
          <AppText
            variant="label"
            color={index <= currentIndex ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={fontScaleLimits.fixed}
            numberOfLines={1}
            style={styles.label}>
            {messages.segments[segment]}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  segments: {flexDirection: 'row', gap: 6},
  segment: {flex: 1, gap: 6},
  bar: {height: 4, borderRadius: radii.round, backgroundColor: colors.track},
  completedBar: {backgroundColor: colors.success},
  activeBar: {backgroundColor: colors.accent},
  failedBar: {backgroundColor: colors.error},
  label: {fontSize: 12},
});
