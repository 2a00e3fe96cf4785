import {type FC, useRef, useState} from 'react';

import {getDistance, type Point} from '../../../helpers/geometry';
import {overlayStyles} from '../overlayStyles';
import type {TouchHandlers} from './FingerTracker';
import {TouchArea, type TouchAreaProps} from './TouchArea';

/** A finger that slides this far, in points, cancels the press. */
export const PRESS_RETENTION_DISTANCE = 20;
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

interface MultiTouchButtonProps extends Partial<TouchAreaProps> {
  onPress: () => void;
  onPressedChange?: (isPressed: boolean) => void;
}

/**
 * A button that works while another finger holds the joystick or the rocker, which a Pressable
 * does not. `handlers` also receives the touch, for a button that can be dragged. The caller
 * styles the disabled state, because a translucent control disappears over the picture.
 */
export const MultiTouchButton: FC<MultiTouchButtonProps> = ({
  onPress,
  onPressedChange,
  handlers,
  disabled = false,
  style,
  ...viewProps
}) => {
  const [isPressed, setIsPressed] = useState(false);
  const pressPointRef = useRef<Point | null>(null);

  const setPressPoint = (point: Point | null): void => {
    pressPointRef.current = point;
    setIsPressed(point !== null);
    onPressedChange?.(point !== null);
  };

  const pressHandlers: TouchHandlers = {
    onStart: point => {
      setPressPoint(point);
      handlers?.onStart?.(point);
    },
    onMove: points => {
      const pressPoint = pressPointRef.current;
      if (
        pressPoint !== null &&
        getDistance(pressPoint, points[0]) >= PRESS_RETENTION_DISTANCE
      ) {
        setPressPoint(null);
      }
      handlers?.onMove?.(points);
    },
    onEnd: isCancelled => {
      if (!isCancelled && pressPointRef.current !== null) {
        onPress();
      }
      setPressPoint(null);
      handlers?.onEnd?.(isCancelled);
    },
  };

  // TalkBack activates through the action, and VoiceOver through `onAccessibilityTap`.
  const onActivate = disabled ? undefined : onPress;

  return (
    <TouchArea
      accessible
      role="button"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      handlers={pressHandlers}
      disabled={disabled}
      style={[style, isPressed && overlayStyles.pressed]}
      {...viewProps}
    />
  );
};
