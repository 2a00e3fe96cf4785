import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {selectIsControlAvailable} from '../../store/connection';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {Preset} from '../../store/presets';
import {clearPreset} from '../../store/presetThunks';
import {recallPreset} from '../../store/recallThunks';
import {EditButton} from './EditButton';
import {messages} from './messages';
import {RenameDialog} from './RenameDialog';

export const PresetActions: FC<{preset: Preset}> = ({preset}) => {
  const {slot} = preset;
  const [openDialog, setOpenDialog] = useState<'rename' | 'clear' | null>(null);
  const isControlAvailable = useAppSelector(selectIsControlAvailable);
  const dispatch = useAppDispatch();

  const closeDialog = (): void => setOpenDialog(null);
  const confirmClear = (): void => {
    closeDialog();
    dispatch(clearPreset(slot));
  };

  return (
    <View style={styles.actions}>
      <Button
        isCompact
        variant="emphasized"
        label={messages.recall}
        aria-label={messages.formatActionLabel(messages.recall, slot)}
        disabled={!isControlAvailable}
        onPress={() => dispatch(recallPreset(slot))}
        style={styles.recallButton}
      />
      <EditButton
        slot={slot}
        label={messages.rename}
        icon="edit"
        onPress={() => setOpenDialog('rename')}
      />
      <EditButton
        slot={slot}
        label={messages.clear}
        icon="delete"
        onPress={() => setOpenDialog('clear')}
      />
      {openDialog === 'rename' && (
        <RenameDialog preset={preset} onClose={closeDialog} />
      )}
      {openDialog === 'clear' && (
        <ConfirmDialog
          title={messages.formatClearTitle(slot)}
          description={messages.formatClearDescription(preset.label)}
          confirmLabel={messages.clear}
          onConfirm={confirmClear}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: 8, marginTop: 'auto'},
  recallButton: {flex: 1, paddingHorizontal: 0},
});
