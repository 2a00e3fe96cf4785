import {useRef, useState} from 'react';

import {roundEv} from '../../../camera/control/exposure/stops';
import {useServices} from '../../../services/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {closePanel, openPanel, selectIsEvMode} from '../../../store/monitor';
import type {TouchHandlers} from '../touch/FingerTracker';
import {useTimeout} from '../useTimeout';

export const EV_STEPS_PER_STOP = 3;
const IDLE_TIMEOUT_MS = 5000;

export interface EvControl {
  setEv(ev: number): void;
  stepEv(stepCount: number): void;
  /** An upward drag raises EV by one step per `stepDistance` points, from its current value. */
  createDragHandlers(stepDistance: number): TouchHandlers;
}

/** Every change opens EV mode, which closes again once it has been idle with no finger down. */
export function useEvControl(): EvControl {
  const {control, haptics} = useServices();
  const dispatch = useAppDispatch();
  const isEvMode = useAppSelector(selectIsEvMode);
  const [inputCount, setInputCount] = useState(0);
  const [isHeld, setIsHeld] = useState(false);
  const lastStepYRef = useRef(0);
  useTimeout(
    () => dispatch(closePanel()),
    IDLE_TIMEOUT_MS,
    isEvMode && !isHeld ? inputCount : null,
  );

  const setEv = (requestedEv: number): void => {
    const ev = roundEv(requestedEv);
    dispatch(openPanel('ev'));
    setInputCount(count => count + 1);
    if (ev !== control.getState().ev) {
      haptics.playEffect('tick');
      control.setEv(ev);
    }
  };

  const stepEv = (stepCount: number): void =>
    setEv((control.getState().ev ?? 0) + stepCount / EV_STEPS_PER_STOP);

  const createDragHandlers = (stepDistance: number): TouchHandlers => ({
    onStart: ({y}) => {
      lastStepYRef.current = y;
      setIsHeld(true);
    },
    onMove: ([{y}]) => {
      const stepCount = Math.trunc((lastStepYRef.current - y) / stepDistance);
      if (stepCount !== 0) {
        lastStepYRef.current -= stepCount * stepDistance;
        stepEv(stepCount);
      }
    },
    onEnd: () => setIsHeld(false),
  });

  return {setEv, stepEv, createDragHandlers};
}
