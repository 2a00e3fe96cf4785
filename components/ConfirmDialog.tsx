import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {Button, type ButtonVariant} from './Button';
import {Dialog} from './Dialog';
import {messages} from './messages';

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action, by default a destructive one. */
export const ConfirmDialog: FC<ConfirmDialogProps> = ({
  title,
  description,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = messages.cancel,
  onConfirm,
  onCancel,
}) => (
  <Dialog label={title} onDismiss={onCancel}>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    <AppText color="textSecondary">{description}</AppText>
    <View style={styles.actions}>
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
  </Dialog>
);

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: 8, marginTop: 8},
  action: {flex: 1},
});
