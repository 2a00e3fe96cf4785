import type {FC, PropsWithChildren} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {DISABLED_OPACITY} from '../helpers/theme';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface AdjustableProps extends PropsWithChildren {
  label: string;
  valueText: string;
  disabled?: boolean;
  onStep: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
}

/** Presents its children to a screen reader as one control that steps up and down. */
export const Adjustable: FC<AdjustableProps> = ({
  label,
  valueText,
  disabled = false,
  onStep,
  style,
  children,
}) => (
  <View
    accessible
    accessibilityRole="adjustable"
    aria-label={label}
    aria-valuetext={valueText}
    aria-disabled={disabled}
    accessibilityActions={ACCESSIBILITY_ACTIONS}
    onAccessibilityAction={({nativeEvent}) => {
      if (!disabled) {
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
      }
    }}
    // Otherwise Android dims each child separately, and a track shows through its thumb.
    needsOffscreenAlphaCompositing={disabled}
    style={[style, disabled && styles.disabled]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  disabled: {opacity: DISABLED_OPACITY, pointerEvents: 'box-only'},
});
