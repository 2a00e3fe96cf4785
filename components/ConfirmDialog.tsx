import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {messages} from './messages';

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export const ConfirmDialog: FC<ConfirmDialogProps> = ({
  title,
  description,
  confirmLabel,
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
        label={messages.cancel}
        onPress={onCancel}
        style={styles.action}
      />
      <Button
        isCompact
        variant="danger"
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
