import {lightFormat} from 'date-fns/lightFormat';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_PADDING, fontScaleLimits} from '../../helpers/theme';
import {AppText} from '../../components/AppText';
import type {LogEntry} from '../../store/connectionLog';

/** Entries of the state machine stand out, since the others are details of its steps. */
export const LogRow: FC<{entry: LogEntry}> = ({entry}) => {
  const isProminent = entry.source === 'connection';
  return (
    <View accessible style={styles.row}>
      <AppText
        variant="smallNumber"
        color="textSecondary"
        maxFontSizeMultiplier={fontScaleLimits.fixed}>
        {lightFormat(entry.timestampMs, 'HH:mm:ss.S')}
      </AppText>
      <AppText
        variant={isProminent ? 'label' : 'secondary'}
        color={isProminent ? 'text' : 'textSecondary'}
        style={styles.message}>
        {entry.message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  message: {flex: 1},
});
