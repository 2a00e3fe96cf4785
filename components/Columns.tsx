import {Children, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLandscape} from './useIsLandscape';

/** Puts each child in a column of equal width in landscape, and stacks them in portrait. */
export const Columns: FC<PropsWithChildren> = ({children}) => {
  const isLandscape = useIsLandscape();
  return (
    <View style={isLandscape ? styles.row : styles.stack}>
      {Children.map(children, child => (
        <View style={[styles.stack, isLandscape && styles.column]}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 16},
  stack: {gap: 20},
  column: {flex: 1},
});
