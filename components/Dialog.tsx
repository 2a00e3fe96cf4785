import type {FC, PropsWithChildren} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, radii, SCREEN_MARGIN} from '../helpers/theme';

interface DialogProps extends PropsWithChildren {
  label: string;
  /** A tap outside, Android Back, or VoiceOver's escape gesture. */
  onDismiss: () => void;
  maxWidth?: number;
  /**
   * For a dialog with a text field. Android reports the keyboard only from the activity's window,
   * not from a Modal's, so the field must be above the keyboard without that event.
   */
  isTopAligned?: boolean;
}

/**
 * A modal card, shown while it is mounted.
 *
 * react-native-ui-lib's Dialog positions its backdrop with `StyleSheet.absoluteFillObject`, which
 * React Native 0.85 lacks, so on a phone it would neither dim the screen nor close on a tap outside.
 */
export const Dialog: FC<DialogProps> = ({
  label,
  onDismiss,
  maxWidth = 360,
  isTopAligned = false,
  children,
}) => {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}>
      <View style={[styles.backdrop, !isTopAligned && styles.centered]}>
        <Pressable
          accessible={false}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          role="alertdialog"
          aria-label={label}
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={[
            styles.card,
            !isTopAligned && styles.shrinkingCard,
            {maxWidth, marginTop: insets.top, marginBottom: insets.bottom},
          ]}>
          {children}
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 24,
    paddingVertical: 8,
    backgroundColor: colors.scrim,
  },
  centered: {justifyContent: 'center'},
  shrinkingCard: {flexShrink: 1},
  card: {
    width: '100%',
    gap: 8,
    padding: SCREEN_MARGIN,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
