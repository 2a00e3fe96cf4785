import {type FC, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Row} from '../../components/forms/Row';
import {Touchable} from '../../components/Touchable';
import {useAppDispatch} from '../../store/hooks';
import {deleteAllData} from '../../store/settingsThunks';
import {messages} from './messages';

export const DeleteDataButton: FC = () => {
  const [isConfirming, setIsConfirming] = useState(false);
  const dispatch = useAppDispatch();

  const confirmDeletion = (): void => {
    setIsConfirming(false);
    dispatch(deleteAllData());
  };

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => setIsConfirming(true)}>
        <Row label={messages.deleteAll} labelColor="error" />
      </Touchable>
      {isConfirming && (
        <ConfirmDialog
          title={messages.deleteTitle}
          description={messages.deleteDescription}
          confirmLabel={messages.deleteConfirm}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({card: {marginTop: 4}});
