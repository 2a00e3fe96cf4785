import {useCallback} from 'react';

import {useAppDispatch} from '../../../store/hooks';
import {showToast} from '../../../store/toast';
import {messages} from '../messages';

/** Returns a function that tells the user how to unlock. */
export function useUnlockHint(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    dispatch(showToast({tone: 'info', text: messages.lock.unlockHint}));
  }, [dispatch]);
}
