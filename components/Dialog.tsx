import type {FC, PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import {colors, radii, SCREEN_MARGIN} from '../helpers/theme';

interface DialogProps extends PropsWithChildren {
  label: string;
  /** A tap outside, or Android Back. */
  onDismiss: () => void;
  maxWidth?: number;
}

/**
 * A modal card above the keyboard, shown while it is mounted.
 *
 * react-native-ui-lib's Dialog positions its backdrop with `StyleSheet.absoluteFillObject`, which
 * React Native 0.85 lacks, so on a phone it would neither dim the screen nor close on a tap outside.
 */
export const Dialog: FC<DialogProps> = ({
  label,
  onDismiss,
  maxWidth = 360,
  children,
}) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    supportedOrientations={['portrait', 'landscape']}
    onRequestClose={onDismiss}>
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="always"
        bounces={false}>
        <Pressable
          accessible={false}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          role="alertdialog"
          aria-label={label}
          aria-modal
          style={[styles.card, {maxWidth}]}>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  </Modal>
);

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.scrim},
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 8,
  },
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
