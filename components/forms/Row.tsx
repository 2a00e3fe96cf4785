import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_PADDING, type ColorRole} from '../../helpers/theme';
import {AppText} from '../AppText';

export interface RowProps {
  label: string;
  labelColor?: ColorRole;
  description?: string;
}

/** A list row: a label at the left and its children at the right, or below when they do not fit. */
export const Row: FC<PropsWithChildren<RowProps>> = ({
  label,
  labelColor,
  description,
  children,
}) => (
  <View style={styles.row}>
    <View style={styles.labels}>
      <AppText color={labelColor}>{label}</AppText>
      {description !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    minHeight: 52,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 4,
  },
  labels: {flexGrow: 1, flexBasis: 82, paddingVertical: 4},
});
