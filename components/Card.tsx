import {Children, type FC, isValidElement, type PropsWithChildren} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {colors, radii} from '../helpers/theme';

interface CardProps extends PropsWithChildren {
  /** For a card on a sheet, whose background is already the surface colour. */
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Card: FC<CardProps> = ({isRaised = false, style, children}) => (
  <View style={[styles.card, isRaised && styles.raised, style]}>
    {children}
  </View>
);

/** A card whose children are rows, with a divider between them. */
export const ListCard: FC<CardProps> = ({children, ...cardProps}) => (
  <Card {...cardProps}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  raised: {backgroundColor: colors.raised},
  dividedRow: {borderTopWidth: 1, borderTopColor: colors.divider},
});
