import type {FC} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {useAnnouncement} from '../../../components/useAnnouncement';
import type {Rect} from '../../../helpers/geometry';
import {colors, radii} from '../../../helpers/theme';
import {useAppSelector} from '../../../store/hooks';
import {selectPictureSize} from '../../../store/video';
import {getRectStyle} from '../layout/getRectStyle';
import {TOAST_HEIGHT} from '../layout/metrics';
import {overlayStyles} from '../overlayStyles';
import {useStatusMessage} from './useStatusMessage';

/** Below this height the icon is beside the title and the padding is smaller. */
const REGULAR_HEIGHT = 168;
const MAXIMUM_FONT_SCALE = 1.2;

/** Says why there is no live picture. A message taller than `rect` extends into the toast's row. */
export const StatusPanel: FC<{rect: Rect}> = ({rect}) => {
  const message = useStatusMessage();
  const hasPicture = useAppSelector(selectPictureSize) !== null;
  useAnnouncement(message?.title);
  if (message === null) {
    return null;
  }
  const {icon, iconColor = 'textSecondary', title, hint, actions} = message;
  const {height, ...position} = getRectStyle(rect);
  const heightRange = {minHeight: height, maxHeight: height + TOAST_HEIGHT};
  const isCompact = height < REGULAR_HEIGHT;

  return (
    <View style={[position, heightRange, overlayStyles.centered]}>
      <View
        aria-live="polite"
        style={[
          styles.panel,
          isCompact && styles.compactPanel,
          hasPicture ? styles.card : styles.plain,
        ]}>
        <ScrollView
          alwaysBounceVertical={false}
          indicatorStyle="white"
          style={styles.message}>
          <View style={[styles.heading, isCompact && styles.row]}>
            <Icon name={icon} size={isCompact ? 18 : 28} color={iconColor} />
            <AppText
              variant="strong"
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
              style={styles.text}>
              {title}
            </AppText>
          </View>
          <AppText
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            style={[styles.text, styles.hint]}>
            {hint}
          </AppText>
        </ScrollView>
        {actions.length > 0 && (
          <View style={styles.row}>
            {actions.map(action => (
              <Button
                key={action.label}
                isCompact
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: 14,
  },
  compactPanel: {gap: 6, paddingVertical: 10},
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    backgroundColor: colors.surface,
  },
  plain: {paddingVertical: 0},
  // Yoga would otherwise grow the scroll view, and so the panel, to the maximum height.
  message: {flexGrow: 0},
  heading: {alignItems: 'center', gap: 6, marginBottom: 2},
  row: {flexDirection: 'row', justifyContent: 'center', gap: 8},
  text: {flexShrink: 1, textAlign: 'center'},
  hint: {paddingHorizontal: 12},
  action: {flexShrink: 1, minWidth: 120},
});
