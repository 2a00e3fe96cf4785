import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {
  ConnectionError,
  ConnectionStep,
} from '../../camera/connection/CameraConnection';
import type {CameraIdentity} from '../../camera/types';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {messages as commonMessages} from '../../components/messages';
import {useAnnouncement} from '../../components/useAnnouncement';
import {CARD_PADDING, colors} from '../../helpers/theme';
import {useServices} from '../../services/ServicesContext';
import {CameraSummary} from './CameraSummary';
import {describeError} from './describeError';
import {messages} from './messages';
import {SignalBars} from './SignalBars';
import {StepProgress} from './StepProgress';

/** In a shorter window, an error replaces the progress so that Retry needs no scrolling. */
const FULL_CARD_WINDOW_HEIGHT = 420;

interface ConnectionCardProps {
  camera: CameraIdentity;
  /** Unknown for a saved camera that was tapped without a scan. */
  rssiDbm: number | undefined;
  step: ConnectionStep | null;
  error: ConnectionError | null;
}

/** The camera being connected: its progress with Cancel, or its error with Retry. */
export const ConnectionCard: FC<ConnectionCardProps> = ({
  camera,
  rssiDbm,
  step,
  error,
}) => {
  const {connection} = useServices();
  const {height} = useWindowDimensions();
  const hasFailed = error !== null;
  const isProgressVisible = !hasFailed || height >= FULL_CARD_WINDOW_HEIGHT;
  // No step is in progress between the first frame and the change of screen.
  const shownStep = step ?? 'video';
  const {title, hint} = hasFailed
    ? describeError(error)
    : messages.steps[shownStep];
  useAnnouncement(title);
  return (
    <Card style={[styles.card, hasFailed && styles.failedCard]}>
      <CameraSummary
        camera={camera}
        accessory={rssiDbm !== undefined && <SignalBars rssiDbm={rssiDbm} />}
      />
      <View style={styles.body}>
        {isProgressVisible && (
          <StepProgress step={shownStep} hasFailed={hasFailed} />
        )}
        <View aria-live="polite" style={styles.text}>
          <AppText
            role={hasFailed ? 'alert' : undefined}
            variant="strong"
            color={hasFailed ? 'error' : 'text'}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {hint}
          </AppText>
        </View>
        {hasFailed ? (
          <Button
            isCompact
            variant="primary"
            label={messages.retry}
            onPress={() => connection.retryConnection()}
          />
        ) : (
          <Button
            isCompact
            label={commonMessages.cancel}
            onPress={() => connection.disconnect()}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {borderWidth: 1, borderColor: colors.accentBorder},
  failedCard: {borderColor: colors.errorBorder},
  body: {gap: 12, padding: CARD_PADDING, paddingTop: 4},
  text: {gap: 2},
});
