import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '../../components/Icon';
import {overlayStyles} from './overlayStyles';

export interface RoundIconProps {
  icon: IconName;
  isActive?: boolean;
}

export const RoundIcon: FC<RoundIconProps> = ({icon, isActive = false}) => (
  <View
    style={[
      overlayStyles.surface,
      overlayStyles.round,
      overlayStyles.centered,
      styles.circle,
      isActive && overlayStyles.active,
    ]}>
    <Icon name={icon} color={isActive ? 'onAccent' : 'text'} />
  </View>
);

const styles = StyleSheet.create({circle: {width: 40, height: 40}});
