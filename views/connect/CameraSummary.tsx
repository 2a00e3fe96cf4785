import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_PADDING} from '../../helpers/theme';
import type {CameraIdentity} from '../../camera/types';
import {AppText} from '../../components/AppText';
import {ModelBadge} from '../../components/ModelBadge';
import {CameraGlyph} from './CameraGlyph';

interface CameraSummaryProps {
  camera: CameraIdentity;
  /** Replaces the model under the name. */
  detail?: string;
  /** Drawn at the right end. */
  accessory: ReactNode;
}

export const CameraSummary: FC<CameraSummaryProps> = ({
  camera,
  detail = camera.model,
  accessory,
}) => (
  <View style={styles.summary}>
    <CameraGlyph />
    <View style={styles.text}>
      <AppText variant="button">{camera.name}</AppText>
      <View style={styles.details}>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
        <ModelBadge verified={camera.verified} />
      </View>
    </View>
    {accessory}
  </View>
);

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: CARD_PADDING,
  },
  text: {flex: 1, gap: 4},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
