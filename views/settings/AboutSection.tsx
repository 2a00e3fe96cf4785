import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {LinkRow} from '../../components/forms/LinkRow';
import {Section} from '../../components/Section';
import {version} from '../../package.json';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {restartOnboarding} from '../../store/settingsThunks';
import {DeleteDataButton} from './DeleteDataButton';
import {messages} from './messages';

export const AboutSection: FC = () => {
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  return (
    <Section title={messages.about}>
      <ListCard>
        <LinkRow
          label={messages.legal}
          onPress={() => navigator.pushScreen('Legal')}
        />
        <LinkRow
          label={messages.showOnboarding}
          onPress={() => dispatch(restartOnboarding())}
        />
        <LinkRow
          label={messages.connectionLog}
          onPress={() => navigator.pushScreen('ConnectionLog')}
        />
      </ListCard>
      <DeleteDataButton />
      <AppText variant="secondary" color="textSecondary" style={styles.version}>
        {messages.formatVersion(version)}
      </AppText>
    </Section>
  );
};

const styles = StyleSheet.create({version: {textAlign: 'center'}});
