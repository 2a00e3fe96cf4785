import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {CARD_PADDING} from '../../helpers/theme';
import {Card, ListCard} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Section} from '../../components/Section';
import {useServices} from '../../services/ServicesContext';
import licences from './generated/licences.json';
import {LicenceRow} from './LicenceRow';
import {LicenceText} from './LicenceText';
import {messages} from './messages';
import {NoticeRow} from './NoticeRow';

const LICENCE_SECTIONS = [
  {title: messages.appLicence, entries: [licences.app]},
  {title: messages.fonts, entries: licences.fonts},
  {title: messages.libraries, entries: licences.libraries},
];

export const Legal: FC = () => {
  const {navigator} = useServices();
  return (
    <Screen
      header={
        <ScreenHeader
          title={messages.title}
          onBack={() => navigator.popScreen()}
        />
      }>
      <Section title={messages.notices}>
        <ListCard>
          <NoticeRow icon="info-circle" {...messages.unofficial} />
          <NoticeRow icon="trademark" {...messages.trademarks} />
          <NoticeRow icon="fire" {...messages.heat} />
          <NoticeRow icon="safety" {...messages.privacy} />
          <NoticeRow icon="check-circle" {...messages.verified} />
        </ListCard>
      </Section>
      <Section title={messages.credits}>
        <Card style={styles.credits}>
          <LicenceText paragraphIndexes={licences.noticeParagraphIndexes} />
        </Card>
      </Section>
      {LICENCE_SECTIONS.map(({title, entries}) => (
        <Section key={title} title={title}>
          <ListCard>
            {entries.map(entry => (
              <LicenceRow key={entry.name} {...entry} />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({credits: {padding: CARD_PADDING}});
