import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Switch from 'react-native-ui-lib/switch';

import {colors} from '../../helpers/theme';

/** Only draws a switch. Its parent, which is a larger touch target, has the role and the handler. */
export const SwitchIndicator: FC<{value: boolean}> = ({value}) => (
  <View aria-hidden style={styles.indicator}>
    <Switch
      value={value}
      width={48}
      height={28}
      thumbSize={24}
      onColor={colors.accent}
      offColor={colors.track}
      thumbColor={colors.text}
      focusable={false}
    />
  </View>
);

const styles = StyleSheet.create({indicator: {pointerEvents: 'box-only'}});
