import type {FC} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useIsLandscape} from '../../components/useIsLandscape';
import {useIsWindowShort} from '../../components/useIsWindowShort';
import {useAppDispatch} from '../../store/hooks';
import {completeOnboarding} from '../../store/onboardingThunks';
import {messages} from './messages';
import {NoticeCard} from './NoticeCard';
import {Welcome} from './Welcome';

/** A short window drops spacing and, in portrait, the icon, so that all three notices fit. */
export const Onboarding: FC = () => {
  const dispatch = useAppDispatch();
  const isLandscape = useIsLandscape();
  const isWindowShort = useIsWindowShort();

  const notices = (
    <View style={isWindowShort ? styles.compactNotices : styles.notices}>
      <NoticeCard icon="disconnect" tone="accent" {...messages.officialApp} />
      <NoticeCard icon="fire" tone="error" {...messages.heat} />
      <NoticeCard icon="safety" tone="info" {...messages.licence} />
    </View>
  );
  const acceptButton = (
    <Button
      variant="primary"
      label={messages.accept}
      onPress={() => dispatch(completeOnboarding())}
      style={styles.acceptButton}
    />
  );

  if (isLandscape) {
    return (
      <Screen isScrollable={false}>
        <View style={styles.columns}>
          <View style={styles.welcomeColumn}>
            <ScrollView
              indicatorStyle="white"
              alwaysBounceVertical={false}
              style={styles.welcome}>
              <Welcome hasIcon />
            </ScrollView>
            {acceptButton}
          </View>
          <View style={styles.noticeColumn}>
            <ScrollView
              indicatorStyle="white"
              contentContainerStyle={styles.noticeContent}>
              {notices}
            </ScrollView>
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen footer={acceptButton}>
      <View style={isWindowShort ? styles.compactHeader : styles.header}>
        <Welcome hasIcon={!isWindowShort} />
      </View>
      {notices}
    </Screen>
  );
};

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 800,
    gap: 24,
  },
  welcomeColumn: {flex: 2, justifyContent: 'center'},
  welcome: {flexGrow: 0, marginVertical: 8},
  noticeColumn: {flex: 3},
  noticeContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 6,
  },
  header: {marginTop: 36},
  compactHeader: {marginTop: 24},
  notices: {gap: 12},
  compactNotices: {gap: 8},
  acceptButton: {marginVertical: 12},
});
