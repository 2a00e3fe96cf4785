import type {FC, PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, SCREEN_MARGIN} from '../helpers/theme';

interface ScreenProps extends PropsWithChildren {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** The page frame of every screen but Monitor: background, safe area, margins and scrolling. */
export const Screen: FC<ScreenProps> = ({
  header,
  footer,
  isScrollable = true,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={styles.margins}>{header}</View>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[styles.margins, styles.scrollContent]}
          indicatorStyle="white"
          keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.margins, styles.fixedContent]}>{children}</View>
      )}
      <View style={styles.margins}>{footer}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  margins: {paddingHorizontal: SCREEN_MARGIN},
  scrollContent: {flexGrow: 1, gap: 20, paddingBottom: SCREEN_MARGIN},
  fixedContent: {flex: 1},
});
