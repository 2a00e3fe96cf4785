import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {ListCard} from '../../../components/Card';
import {SCOPE_KINDS} from '../../../scopes/ScopeWorker';
import {ScopeTile} from './ScopeTile';
import {ToolSwitch} from './ToolSwitch';

/** Three tiles side by side, or a list when the text is enlarged and a name would not fit a tile. */
export const ScopeSwitches: FC = () => {
  const {fontScale} = useWindowDimensions();

  return fontScale > 1 ? (
    <ListCard isRaised>
      {SCOPE_KINDS.map(kind => (
        <ToolSwitch key={kind} tool={kind} />
      ))}
    </ListCard>
  ) : (
    <View style={styles.tiles}>
      {SCOPE_KINDS.map(kind => (
        <ScopeTile key={kind} kind={kind} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({tiles: {flexDirection: 'row', gap: 8}});
