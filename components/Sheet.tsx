import type {FC, PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeInDown, FadeInRight} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  colors,
  fontScaleLimits,
  MOTION_DURATION_MS,
  SCREEN_MARGIN,
} from '../helpers/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {messages} from './messages';
import {useBackPress} from './useBackPress';
import {useIsLandscape} from './useIsLandscape';

const CORNER_RADIUS = 24;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Fills its parent, which places it at the bottom in portrait and at the right in landscape. */
export const Sheet: FC<SheetProps> = ({title, onClose, children}) => {
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  useBackPress(onClose);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      entering={(isLandscape ? FadeInRight : FadeInDown).duration(
        MOTION_DURATION_MS,
      )}
      style={[
        styles.sheet,
        isLandscape
          ? [styles.side, {paddingTop: insets.top, paddingRight: insets.right}]
          : styles.bottom,
      ]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={messages.close} onPress={onClose} />
      </View>
      <ScrollView
        indicatorStyle="white"
        style={{marginBottom: insets.bottom}}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  side: {borderBottomLeftRadius: CORNER_RADIUS},
  bottom: {borderTopRightRadius: CORNER_RADIUS},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 4,
  },
  title: {flex: 1},
  content: {gap: 16, padding: SCREEN_MARGIN, paddingTop: 0},
});
