import type {FC} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import type {Rect} from '../../../helpers/geometry';
import {getRectStyle} from '../layout/getRectStyle';
import {overlayStyles} from '../overlayStyles';
import {useStatusMessage} from './useStatusMessage';

/** Below this height the icon stands beside the title. */
const STACKED_HEIGHT = 152;
const MAXIMUM_FONT_SCALE = 1.3;

/** Takes the picture's place while there is no live one. */
export const StatusPanel: FC<{rect: Rect}> = ({rect}) => {
  const message = useStatusMessage();
  if (message === null) {
    return null;
  }
  const {icon, iconColor = 'textSecondary', title, hint, actions} = message;
  const isCompact = rect.height < STACKED_HEIGHT;

  return (
    <ScrollView
      aria-live="polite"
      alwaysBounceVertical={false}
      indicatorStyle="white"
      style={getRectStyle(rect)}
      contentContainerStyle={[overlayStyles.centered, styles.content]}>
      <View style={[styles.heading, isCompact && styles.compactHeading]}>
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
        style={styles.text}>
        {hint}
      </AppText>
      <View style={styles.spacer} />
      <View style={styles.actions}>
        {actions.map(action => (
          <Button
            key={action.label}
            isCompact
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: 2, paddingHorizontal: 8},
  heading: {alignItems: 'center', gap: 8},
  compactHeading: {flexDirection: 'row'},
  text: {flexShrink: 1, textAlign: 'center'},
  spacer: {flexGrow: 1, maxHeight: 10},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
  action: {paddingHorizontal: 20},
});
