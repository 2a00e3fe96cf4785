import type {FC} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import TextField from 'react-native-ui-lib/textField';
import {countGraphemes} from 'unicode-segmenter/grapheme';

import {AppText} from '../../components/AppText';
import {
  colors,
  fonts,
  MINIMUM_TOUCH_SIZE,
  radii,
  typography,
} from '../../helpers/theme';
import {MAXIMUM_LABEL_LENGTH, truncateLabel} from '../../store/presetLabel';
import {messages} from './messages';

const MAXIMUM_FONT_SCALE = 1.4;

interface LabelFieldProps {
  text: string;
  placeholder: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
  style: StyleProp<ViewStyle>;
}

/** Sets no `maxLength`, which counts UTF-16 code units and can split an emoji. */
export const LabelField: FC<LabelFieldProps> = ({
  text,
  placeholder,
  onChange,
  onSubmit,
  style,
}) => (
  <TextField
    autoFocus
    selectTextOnFocus
    disableFullscreenUI
    autoCorrect={false}
    returnKeyType="done"
    keyboardAppearance="dark"
    label={messages.label}
    accessibilityLabel={messages.label}
    value={text}
    placeholder={placeholder}
    onChangeText={(typedText: string) => onChange(truncateLabel(typedText))}
    onSubmitEditing={onSubmit}
    trailingAccessory={
      <AppText
        variant="smallNumber"
        color="textSecondary"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
        {messages.labelLength(countGraphemes(text), MAXIMUM_LABEL_LENGTH)}
      </AppText>
    }
    maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
    labelProps={{maxFontSizeMultiplier: MAXIMUM_FONT_SCALE}}
    labelColor={colors.textSecondary}
    placeholderTextColor={colors.textSecondary}
    cursorColor={colors.accent}
    containerStyle={style}
    labelStyle={styles.label}
    fieldStyle={styles.field}
    style={styles.input}
  />
);

const styles = StyleSheet.create({
  label: {...typography.label, marginBottom: 4},
  field: {
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.background,
  },
  input: {
    height: MINIMUM_TOUCH_SIZE,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
