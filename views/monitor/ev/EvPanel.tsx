import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {formatEv} from '../../../helpers/format';
import type {Rect} from '../../../helpers/geometry';
import {colors, MOTION_DURATION_MS} from '../../../helpers/theme';
import {ControlText} from '../ControlText';
import {getRectStyle} from '../layout/getRectStyle';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {EvRuler} from './EvRuler';
import type {EvControl} from './useEvControl';

interface PanelButtonProps extends PropsWithChildren {
  label: string;
  onPress: () => void;
}

const PanelButton: FC<PanelButtonProps> = ({label, onPress, children}) => (
  <Touchable
    aria-label={label}
    onPress={onPress}
    style={overlayStyles.centered}>
    <View style={[overlayStyles.round, overlayStyles.centered, styles.circle]}>
      {children}
    </View>
  </Touchable>
);

interface EvPanelProps {
  rect: Rect;
  evControl: EvControl;
}

export const EvPanel: FC<EvPanelProps> = ({rect, evControl}) => (
  <Animated.View
    entering={FadeIn.duration(MOTION_DURATION_MS)}
    style={[getRectStyle(rect), overlayStyles.surface, styles.panel]}>
    <EvRuler height={rect.height} evControl={evControl} />
    <View style={styles.buttons}>
      <PanelButton
        label={messages.ev.increase}
        onPress={() => evControl.stepEv(1)}>
        <Icon name="plus" size={16} />
      </PanelButton>
      <PanelButton label={messages.ev.reset} onPress={() => evControl.setEv(0)}>
        <ControlText variant="smallNumber">{formatEv(0)}</ControlText>
      </PanelButton>
      <PanelButton
        label={messages.ev.decrease}
        onPress={() => evControl.stepEv(-1)}>
        <Icon name="minus" size={16} />
      </PanelButton>
    </View>
  </Animated.View>
);

const styles = StyleSheet.create({
  panel: {flexDirection: 'row', borderRadius: 18},
  buttons: {justifyContent: 'space-between', paddingVertical: 2},
  circle: {width: 34, height: 34, backgroundColor: colors.track},
});
