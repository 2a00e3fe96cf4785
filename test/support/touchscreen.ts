import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, StyleSheet} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

const TOUCH_EVENT_TYPES = {down: 1, move: 2, up: 3, cancel: 4};

const listAncestors = element =>
  element ? [element, ...listAncestors(element.parent)] : [];

/** Null for a control that the platform's hit test would skip. */
function findHandlerTag(label: string) {
  // Hidden tabs stay mounted and repeat some labels. Monitor comes first.
  const [element] = screen.getAllByLabelText(label, {
    includeHiddenElements: true,
  });
  const ancestors = listAncestors(element);
  if (
    ancestors.some(
      ({props}) => StyleSheet.flatten(props.style)?.pointerEvents === 'none',
    )
  ) {
    return null;
  }
  const detector =
    element.findAllByType(GestureDetector)[0] ??
    ancestors.find(({type}) => type === GestureDetector);
  return detector.props.gesture.handlerTag;
}

/**
 * Puts fingers on the control with the accessibility label `label`, by emitting the events of
 * gesture-handler's native module. Points are relative to the control.
 */
export function pressFingers(label: string, ...initialPoints) {
  const handlerTag = findHandlerTag(label);
  let fingers = [];

  const emitTouches = (type: string, changedTouches) =>
    act(() => {
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        eventType: TOUCH_EVENT_TYPES[type],
        changedTouches,
      });
    });

  const touch = {
    addFinger(point) {
      fingers.push({...point, id: fingers.length});
      emitTouches('down', fingers.slice(-1));
    },
    /** Moves each finger by its offset, in one event. */
    moveFingers(...offsets) {
      fingers = fingers.map(({id, x, y}) => ({
        id,
        x: x + (offsets[id]?.x ?? 0),
        y: y + (offsets[id]?.y ?? 0),
      }));
      emitTouches('move', fingers);
    },
    /** Moves each finger by its offset once in every frame at 60 Hz. */
    async slideFingers(frameCount: number, ...offsets) {
      for (let frame = 0; frame < frameCount; frame++) {
        await act(() => jest.advanceTimersByTimeAsync(1000 / 60));
        touch.moveFingers(...offsets);
      }
    },
    releaseFinger: (index: number) => emitTouches('up', [fingers[index]]),
    releaseFingers: () => emitTouches('up', fingers),
    cancelTouch: () => emitTouches('cancel', fingers),
  };
  initialPoints.forEach(touch.addFinger);
  return touch;
}

export const tapControl = (label: string, point = {x: 20, y: 20}) =>
  pressFingers(label, point).releaseFingers();
