import {type FC, useRef} from 'react';
import type {AccessibilityActionEvent} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import type {Point, Rect} from '../../../helpers/geometry';
import {useServices} from '../../../services/ServicesContext';
import {selectIsControlAvailable} from '../../../store/connection';
import {useAppSelector} from '../../../store/hooks';
import {getRectStyle} from '../layout/getRectStyle';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import type {TouchHandlers} from '../touch/FingerTracker';
import {TouchArea} from '../touch/TouchArea';
import {useInputPulse} from '../touch/useInputPulse';
import {
  computeKnobOffset,
  computeStickInput,
  computeStickOrigin,
} from './deflection';
import {JoystickFace} from './JoystickFace';

const ACTION_DEFLECTION = 0.4;
const ACTIONS = [
  {name: 'increment', label: messages.arc.panRight, pan: 1, tilt: 0},
  {name: 'decrement', label: messages.arc.panLeft, pan: -1, tilt: 0},
  {name: 'tiltUp', label: messages.arc.tiltUp, pan: 0, tilt: 1},
  {name: 'tiltDown', label: messages.arc.tiltDown, pan: 0, tilt: -1},
];
const ACCESSIBILITY_ACTIONS = ACTIONS.map(({name, label}) => ({name, label}));

export const Joystick: FC<{rect: Rect}> = ({rect}) => {
  const {control} = useServices();
  const disabled = !useAppSelector(selectIsControlAvailable);
  const scheduleRelease = useInputPulse(disabled);
  const knobOffset = useSharedValue<Point | null>(null);
  const radius = rect.width / 2;
  const originRef = useRef<Point | null>(null);

  const moveKnob = (point: Point): void => {
    if (originRef.current !== null) {
      const offset = computeKnobOffset(originRef.current, point, radius);
      control.setStickInput(computeStickInput(offset));
      knobOffset.set(offset);
    }
  };

  const handlers: TouchHandlers = {
    onStart: point => {
      originRef.current = computeStickOrigin(point, radius);
      moveKnob(point);
    },
    onMove: ([point]) => moveKnob(point),
    onEnd: () => {
      control.releaseStick();
      knobOffset.set(null);
    },
  };

  const runAction = ({nativeEvent}: AccessibilityActionEvent): void => {
    const action = ACTIONS.find(({name}) => name === nativeEvent.actionName);
    if (action !== undefined && !disabled) {
      control.setStickInput({
        pan: action.pan * ACTION_DEFLECTION,
        tilt: action.tilt * ACTION_DEFLECTION,
      });
      scheduleRelease(() => control.releaseStick());
    }
  };

  return (
    <TouchArea
      accessible
      accessibilityRole="adjustable"
      aria-label={messages.arc.joystick}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={runAction}
      handlers={handlers}
      disabled={disabled}
      style={[getRectStyle(rect), overlayStyles.surface, overlayStyles.round]}>
      <JoystickFace
        size={rect.width}
        knobOffset={knobOffset}
        disabled={disabled}
      />
    </TouchArea>
  );
};
