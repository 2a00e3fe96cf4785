import type {FC} from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import TextField from 'react-native-ui-lib/textField';
import {countGraphemes} from 'unicode-segmenter/grapheme';

import {AppText} from '../../components/AppText';
import {
  colors,
  fonts,
  fontScaleLimits,
  MINIMUM_TOUCH_SIZE,
  radii,
  typography,
} from '../../helpers/theme';
import {MAXIMUM_LABEL_LENGTH, truncateLabel} from '../../store/presetLabel';
import {messages} from './messages';

interface LabelFieldProps {
  /** Drawn above the field. */
  caption: string;
  text: string;
  placeholder: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
  style: StyleProp<ViewStyle>;
}

/** Sets no `maxLength`, which counts UTF-16 code units and can split an emoji. */
export const LabelField: FC<LabelFieldProps> = ({
  caption,
  text,
  placeholder,
  onChange,
  onSubmit,
  style,
}) => (
  <TextField
    // Without it, a wide label pushes the counter out of the field on a phone.
    innerFlexBehavior
    autoFocus
    selectTextOnFocus
    disableFullscreenUI
    autoCorrect={false}
    returnKeyType="done"
    keyboardAppearance="dark"
    label={caption}
    accessibilityLabel={messages.label}
    value={text}
    placeholder={placeholder}
    onChangeText={(typedText: string) => onChange(truncateLabel(typedText))}
    onSubmitEditing={onSubmit}
    trailingAccessory={
      <AppText
        variant="smallNumber"
        color="textSecondary"
        maxFontSizeMultiplier={fontScaleLimits.compact}>
        {messages.formatLabelLength(countGraphemes(text), MAXIMUM_LABEL_LENGTH)}
      </AppText>
    }
    maxFontSizeMultiplier={fontScaleLimits.compact}
    labelProps={{maxFontSizeMultiplier: fontScaleLimits.compact}}
    labelColor={colors.textSecondary}
    placeholderTextColor={colors.textSecondary}
    cursorColor={colors.accent}
    selectionHandleColor={colors.accent}
    // iOS tints the cursor with it. Android paints it opaque behind the selected text.
    selectionColor={Platform.OS === 'ios' ? colors.accent : colors.accentBorder}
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
  },
});
