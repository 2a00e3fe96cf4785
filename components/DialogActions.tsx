import type {FC} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {Button, type ButtonVariant} from './Button';
import {messages} from './messages';

export interface DialogActionsProps {
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  style: StyleProp<ViewStyle>;
}

export const DialogActions: FC<DialogActionsProps> = ({
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = messages.cancel,
  onConfirm,
  onCancel,
  style,
}) => (
  <View style={[styles.actions, style]}>
    <Button
      isCompact
      label={cancelLabel}
      onPress={onCancel}
      style={styles.action}
    />
    <Button
      isCompact
      variant={confirmVariant}
      label={confirmLabel}
      onPress={onConfirm}
      style={styles.action}
    />
  </View>
);

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: 8},
  action: {flex: 1},
});
