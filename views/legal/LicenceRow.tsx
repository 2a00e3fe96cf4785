import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_PADDING} from '../../helpers/theme';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/forms/Row';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {LicenceText} from './LicenceText';
import {messages} from './messages';

interface LicenceRowProps {
  name: string;
  /** An SPDX identifier. */
  licence: string;
  paragraphIndexes: number[];
}

/** Expands to show the licence's text. */
export const LicenceRow: FC<LicenceRowProps> = ({
  name,
  licence,
  paragraphIndexes,
}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${name}, ${licence}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Row label={name} description={licence}>
          <Icon
            name={isExpanded ? 'up' : 'down'}
            size={14}
            color="textSecondary"
          />
        </Row>
      </Touchable>
      {isExpanded && (
        <View style={styles.text}>
          {paragraphIndexes.length > 0 ? (
            <LicenceText paragraphIndexes={paragraphIndexes} />
          ) : (
            <AppText variant="secondary" color="textSecondary">
              {messages.formatMissingText(licence)}
            </AppText>
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  text: {paddingHorizontal: CARD_PADDING, paddingBottom: 16},
});
