import {type FC, useState} from 'react';
import type {AccessibilityActionEvent} from 'react-native';

import type {Rect} from '../../../helpers/geometry';
import {useServices} from '../../../services/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectIsTouchLocked, setTouchLocked} from '../../../store/monitor';
import {dismissToast} from '../../../store/toast';
import {getRectStyle} from '../layout/getRectStyle';
import {insetRect} from '../layout/rects';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {ProgressRing} from '../ProgressRing';
import {RoundIcon} from '../RoundIcon';
import {MultiTouchButton} from '../touch/MultiTouchButton';
import {useTimeout} from '../useTimeout';
import {useUnlockHint} from './useUnlockHint';

const UNLOCK_HOLD_MS = 1000;
/** Puts the ring outside the fingertip that covers the button. */
const RING_MARGIN = 6;
const LOCKED_ACTIONS = [
  {name: 'activate'},
  {name: 'unlock', label: messages.lock.unlock},
];

/** A tap locks; only a hold, or the screen reader's Unlock action, unlocks. */
export const Padlock: FC<{rect: Rect}> = ({rect}) => {
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsTouchLocked);
  const showUnlockHint = useUnlockHint();
  const [isPressed, setIsPressed] = useState(false);
  const isUnlocking = isLocked && isPressed;

  const lockTouch = (): void => {
    haptics.playEffect('impact');
    dispatch(setTouchLocked(true));
  };
  const unlockTouch = (): void => {
    haptics.playEffect('success');
    dispatch(setTouchLocked(false));
    dispatch(dismissToast());
  };
  useTimeout(unlockTouch, UNLOCK_HOLD_MS, isUnlocking || null);

  const lockedProps = isLocked && {
    onPress: showUnlockHint,
    accessibilityActions: LOCKED_ACTIONS,
    onAccessibilityAction: ({nativeEvent}: AccessibilityActionEvent) =>
      nativeEvent.actionName === 'unlock' ? unlockTouch() : showUnlockHint(),
  };

  return (
    <>
      <MultiTouchButton
        aria-label={messages.lock.label}
        aria-selected={isLocked}
        onPress={lockTouch}
        onPressedChange={setIsPressed}
        style={[
          getRectStyle(rect),
          overlayStyles.round,
          overlayStyles.centered,
        ]}
        {...lockedProps}>
        <RoundIcon icon={isLocked ? 'lock' : 'unlock'} isActive={isLocked} />
      </MultiTouchButton>
      {isUnlocking && (
        <ProgressRing
          progress={1}
          durationMs={UNLOCK_HOLD_MS}
          style={getRectStyle(insetRect(rect, -RING_MARGIN, -RING_MARGIN))}
        />
      )}
    </>
  );
};
