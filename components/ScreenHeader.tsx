import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {fontScaleLimits} from '../helpers/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {messages} from './messages';

interface ScreenHeaderProps {
  title: string;
  /** Drawn at the right end. */
  accessory?: ReactNode;
  /** Adds a back button and makes the title smaller. */
  onBack?: () => void;
}

export const ScreenHeader: FC<ScreenHeaderProps> = ({
  title,
  accessory,
  onBack,
}) => (
  <View style={styles.header}>
    {onBack && (
      <IconButton icon="left" label={messages.back} onPress={onBack} />
    )}
    <AppText
      role="heading"
      variant={onBack ? 'heading' : 'title'}
      maxFontSizeMultiplier={
        onBack ? fontScaleLimits.compact : fontScaleLimits.fixed
      }
      style={styles.title}>
      {title}
    </AppText>
    {accessory}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 68,
    paddingTop: 16,
    paddingBottom: 8,
  },
  title: {flex: 1},
});
