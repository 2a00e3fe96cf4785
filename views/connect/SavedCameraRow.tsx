import {type FC, useState} from 'react';
import {StyleSheet} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {colors, fontScaleLimits} from '../../helpers/theme';
import type {CameraProfile} from '../../store/cameraProfiles';
import {CameraSummary} from './CameraSummary';
import {formatLastConnected} from './formatLastConnected';
import {messages} from './messages';

const FORGET_ACTION = {name: 'forget', label: messages.forget};

interface SavedCameraRowProps {
  profile: CameraProfile;
  isDisabled: boolean;
  onPress: () => void;
  onForget: () => void;
}

/** A tap connects, and a swipe to the left reveals Forget. A tap on the open row closes it. */
export const SavedCameraRow: FC<SavedCameraRowProps> = ({
  profile,
  isDisabled,
  onPress,
  onForget,
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const forgetButton = (
    <Touchable
      aria-hidden={!isOpen}
      aria-label={messages.formatForgetLabel(profile.name)}
      onPress={onForget}
      style={styles.forgetButton}>
      <Icon name="delete" color="onDanger" />
      <AppText
        variant="label"
        color="onDanger"
        maxFontSizeMultiplier={fontScaleLimits.fixed}>
        {messages.forget}
      </AppText>
    </Touchable>
  );
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={() => forgetButton}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.row}>
      <Touchable
        aria-hidden={isOpen}
        disabled={isDisabled}
        accessibilityActions={[FORGET_ACTION]}
        onAccessibilityAction={({nativeEvent}) => {
          if (nativeEvent.actionName === FORGET_ACTION.name) {
            onForget();
          }
        }}
        onPress={isOpen ? undefined : onPress}>
        <CameraSummary
          camera={profile}
          detail={formatLastConnected(profile.lastConnectedAt)}
          accessory={
            !isOpen && <Icon name="right" size={14} color="textSecondary" />
          }
        />
      </Touchable>
    </ReanimatedSwipeable>
  );
};

const styles = StyleSheet.create({
  row: {backgroundColor: colors.surface},
  forgetButton: {
    // Narrower than the space before the name, which therefore stays readable.
    width: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.danger,
  },
});
