import {StyleSheet} from 'react-native';

import {colors, radii} from '../../helpers/theme';

/** What a filled and an empty preset card have in common. */
export const cardStyles = StyleSheet.create({
  card: {
    gap: 8,
    padding: 8,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  landscapeCard: {flex: 1},
  portraitRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  portraitThumbnail: {width: 128, height: 72},
});
