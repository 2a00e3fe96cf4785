import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import licences from './generated/licences.json';

/** Each paragraph is its own Text, because iOS leaves a very tall Text blank. */
export const LicenceText: FC<{paragraphIndexes: number[]}> = ({
  paragraphIndexes,
}) => (
  <View style={styles.paragraphs}>
    {paragraphIndexes.map((paragraphIndex, position) => (
      <AppText key={position} variant="secondary" color="textSecondary">
        {licences.paragraphs[paragraphIndex]}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({paragraphs: {gap: 12}});
