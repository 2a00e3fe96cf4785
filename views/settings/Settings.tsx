import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {Columns} from '../../components/Columns';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StorageFaultBanner} from '../../components/StorageFaultBanner';
import {ToastBar} from '../../components/ToastBar';
import {AboutSection} from './AboutSection';
import {DisplaySection} from './DisplaySection';
import {messages} from './messages';
import {PanTiltSection} from './PanTiltSection';

export const Settings: FC = () => (
  <Screen
    header={<ScreenHeader title={messages.title} />}
    footer={
      <>
        <ToastBar style={styles.toast} />
        <StorageFaultBanner />
      </>
    }>
    <Columns>
      <>
        <DisplaySection />
        <PanTiltSection />
      </>
      <AboutSection />
    </Columns>
  </Screen>
);

const styles = StyleSheet.create({toast: {marginVertical: 8}});
