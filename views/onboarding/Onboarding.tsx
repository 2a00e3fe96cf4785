import type {FC} from 'react';
import {Image, ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useIsLandscape} from '../../components/useIsLandscape';
import {useAppDispatch} from '../../store/hooks';
import {completeOnboarding} from '../../store/onboardingThunks';
import {messages} from './messages';
import {NoticeCard} from './NoticeCard';

const Welcome: FC = () => (
  <View style={styles.welcome}>
    <Image
      aria-hidden
      source={require('../../assets/app-icon.png')}
      style={styles.appIcon}
    />
    <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
      {messages.title}
    </AppText>
    <AppText color="textSecondary" style={styles.introduction}>
      {messages.introduction}
    </AppText>
  </View>
);

const Notices: FC = () => (
  <View style={styles.notices}>
    <NoticeCard icon="disconnect" tone="accent" {...messages.officialApp} />
    <NoticeCard icon="fire" tone="error" {...messages.heat} />
    <NoticeCard icon="safety" tone="info" {...messages.licence} />
  </View>
);

const AcceptButton: FC = () => {
  const dispatch = useAppDispatch();
  return (
    <Button
      variant="primary"
      label={messages.accept}
      onPress={() => dispatch(completeOnboarding())}
      style={styles.acceptButton}
    />
  );
};

export const Onboarding: FC = () =>
  useIsLandscape() ? (
    <Screen isScrollable={false}>
      <View style={styles.columns}>
        <View style={styles.welcomeColumn}>
          <ScrollView contentContainerStyle={styles.columnContent}>
            <Welcome />
            <AcceptButton />
          </ScrollView>
        </View>
        <View style={styles.noticeColumn}>
          <ScrollView
            indicatorStyle="white"
            contentContainerStyle={styles.columnContent}>
            <Notices />
          </ScrollView>
        </View>
      </View>
    </Screen>
  ) : (
    <Screen footer={<AcceptButton />}>
      <View style={styles.topSpacer} />
      <Welcome />
      <Notices />
    </Screen>
  );

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 800,
    gap: 24,
  },
  welcomeColumn: {flex: 2},
  noticeColumn: {flex: 3},
  columnContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  topSpacer: {flexGrow: 1, maxHeight: 16},
  welcome: {gap: 8},
  appIcon: {width: 60, height: 60, marginBottom: 12},
  introduction: {fontSize: 16, lineHeight: 22},
  notices: {gap: 12},
  acceptButton: {marginVertical: 12},
});
