import {type FC, type PropsWithChildren, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {useBackPress} from '../../../components/useBackPress';
import {useServices} from '../../../services/ServicesContext';
import {useAppSelector} from '../../../store/hooks';
import {selectIsTouchLocked} from '../../../store/monitor';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {TouchArea} from '../touch/TouchArea';
import {useUnlockHint} from './useUnlockHint';

/**
 * The only component that enforces the touch lock. While it is on, no touch or screen reader action
 * reaches the children, and the tabs and Android Back are blocked.
 */
export const TouchLockGuard: FC<PropsWithChildren> = ({children}) => {
  const {navigator} = useServices();
  const isLocked = useAppSelector(selectIsTouchLocked);
  const showUnlockHint = useUnlockHint();

  useBackPress(showUnlockHint, isLocked);
  useEffect(() => navigator.setTabsLocked(isLocked), [navigator, isLocked]);
  useEffect(
    () => navigator.subscribeToLockedTabPress(showUnlockHint),
    [navigator, showUnlockHint],
  );

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[
          StyleSheet.absoluteFill,
          isLocked && overlayStyles.pointerEventsNone,
        ]}>
        {children}
      </View>
      {isLocked && (
        <TouchArea
          accessible
          aria-label={messages.lock.unlockHint}
          handlers={{onStart: showUnlockHint}}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
};
