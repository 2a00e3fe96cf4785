import type {FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {Dialog} from './Dialog';
import {DialogActions, type DialogActionsProps} from './DialogActions';

interface ConfirmDialogProps extends Omit<DialogActionsProps, 'style'> {
  title: string;
  description: string;
}

/** Asks before an action, by default a destructive one. */
export const ConfirmDialog: FC<ConfirmDialogProps> = ({
  title,
  description,
  ...actionProps
}) => (
  <Dialog label={title} onDismiss={actionProps.onCancel}>
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      style={styles.scrollView}
      contentContainerStyle={styles.text}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{description}</AppText>
    </ScrollView>
    <DialogActions {...actionProps} style={styles.actions} />
  </Dialog>
);

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0},
  text: {gap: 8},
  actions: {marginTop: 8},
});
