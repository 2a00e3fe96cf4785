import {type FC, useState} from 'react';
import {View, type ViewProps} from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';

import {useLatestRef} from '../useLatestRef';
import {FingerTracker, type TouchHandlers} from './FingerTracker';
import {useInterruption} from './useInterruption';

export interface TouchAreaProps extends ViewProps {
  handlers: TouchHandlers;
  /** Android's hit test skips a disabled view: only a child with a background then blocks touches. */
  disabled?: boolean;
}

interface TouchGesture {
  gesture: PanGesture;
  cancelTouch: () => void;
}

function createTouchGesture(
  getProps: () => Pick<TouchAreaProps, 'handlers' | 'disabled'>,
): TouchGesture {
  const tracker = new FingerTracker(() => getProps().handlers);
  const cancelTouch = (): void => tracker.cancelTouch();
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(({changedTouches}) => {
      if (!getProps().disabled) {
        tracker.pressFingers(changedTouches);
      }
    })
    .onTouchesMove(({changedTouches}) => tracker.moveFingers(changedTouches))
    .onTouchesUp(({changedTouches}) => tracker.releaseFingers(changedTouches))
    .onTouchesCancelled(cancelTouch)
    .onFinalize(cancelTouch);
  return {gesture, cancelTouch};
}

/**
 * The base of every control that is held or dragged. It follows a finger beyond its own edges,
 * works while other areas are touched, and ends its touch on every interruption.
 */
export const TouchArea: FC<TouchAreaProps> = ({
  handlers,
  disabled = false,
  ...viewProps
}) => {
  const propsRef = useLatestRef({handlers, disabled});
  const [{gesture, cancelTouch}] = useState(() =>
    createTouchGesture(() => propsRef.current),
  );
  useInterruption(cancelTouch, disabled);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} aria-disabled={disabled} {...viewProps} />
    </GestureDetector>
  );
};
