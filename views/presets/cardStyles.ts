import {StyleSheet} from 'react-native';

/** Aligns the thumbnail of a filled card with the outline of an empty one. */
export const cardStyles = StyleSheet.create({
  portraitRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  portraitThumbnail: {width: 128, height: 72},
});
