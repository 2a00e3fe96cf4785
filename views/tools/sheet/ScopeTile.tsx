import type {FC} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppText} from '../../../components/AppText';
import {SwitchIndicator} from '../../../components/forms/SwitchIndicator';
import {Touchable} from '../../../components/Touchable';
import {colors, radii} from '../../../helpers/theme';
import type {ScopeKind} from '../../../scopes/ScopeWorker';
import {messages} from '../messages';
import {useMonitorSetting} from './useMonitorSetting';

/** Fits the longest name at the default text size. With larger text the tiles wrap. */
const MINIMUM_WIDTH = 84;

export const ScopeTile: FC<{kind: ScopeKind}> = ({kind}) => {
  const {value, onChange} = useMonitorSetting(kind);
  const {fontScale} = useWindowDimensions();

  return (
    <Touchable
      role="switch"
      aria-label={messages.tools[kind]}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.tile, {flexBasis: MINIMUM_WIDTH * fontScale}]}>
      <AppText variant="label">{messages.tools[kind]}</AppText>
      <SwitchIndicator value={value} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 8,
    paddingVertical: 14,
    backgroundColor: colors.raised,
    borderRadius: radii.card,
  },
});
