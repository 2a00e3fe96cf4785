import {type FC, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Dialog} from '../../components/Dialog';
import {DialogActions} from '../../components/DialogActions';
import {useIsLandscape} from '../../components/useIsLandscape';
import {useAppDispatch} from '../../store/hooks';
import {presetMessages} from '../../store/presetMessages';
import type {Preset} from '../../store/presets';
import {renamePreset} from '../../store/presetThunks';
import {LabelField} from './LabelField';
import {messages} from './messages';

const LANDSCAPE_WIDTH = 520;

interface RenameDialogProps {
  preset: Preset;
  onClose: () => void;
}

/** In landscape it is a single row, because the keyboard leaves about 130 pt of a small screen. */
export const RenameDialog: FC<RenameDialogProps> = ({
  preset: {slot, label},
  onClose,
}) => {
  const [text, setText] = useState(label);
  const isLandscape = useIsLandscape();
  const dispatch = useAppDispatch();
  const title = messages.formatRenameTitle(slot);

  const saveLabel = (): void => {
    dispatch(renamePreset(slot, text));
    onClose();
  };
  // An accidental tap outside must not discard an edit.
  const handleDismiss = (): void =>
    text === label ? onClose() : Keyboard.dismiss();

  return (
    <Dialog
      isTopAligned
      label={title}
      maxWidth={isLandscape ? LANDSCAPE_WIDTH : undefined}
      onDismiss={handleDismiss}>
      {!isLandscape && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      <View style={isLandscape ? styles.landscapeForm : styles.portraitForm}>
        <LabelField
          caption={isLandscape ? title : messages.label}
          text={text}
          placeholder={presetMessages.defaultLabel(slot)}
          onChange={setText}
          onSubmit={saveLabel}
          style={isLandscape && styles.landscapeField}
        />
        <DialogActions
          confirmLabel={messages.save}
          confirmVariant="primary"
          onConfirm={saveLabel}
          onCancel={onClose}
          style={isLandscape && styles.landscapeActions}
        />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  portraitForm: {gap: 16},
  landscapeForm: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  landscapeField: {flex: 1},
  landscapeActions: {width: 208},
});
