import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {SwitchIndicator} from '../../../components/forms/SwitchIndicator';
import {Touchable} from '../../../components/Touchable';
import {colors, radii} from '../../../helpers/theme';
import type {ScopeKind} from '../../../scopes/ScopeWorker';
import {messages} from '../messages';
import {useMonitorSetting} from './useMonitorSetting';

export const ScopeTile: FC<{kind: ScopeKind}> = ({kind}) => {
  const {value, onChange} = useMonitorSetting(kind);

  return (
    <Touchable
      role="switch"
      aria-label={messages.tools[kind]}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.tile}>
      <AppText variant="label">{messages.tools[kind]}</AppText>
      <SwitchIndicator value={value} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 8,
    paddingVertical: 14,
    backgroundColor: colors.raised,
    borderRadius: radii.card,
  },
});
