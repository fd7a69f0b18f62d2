import { withLineBreaks } from '@incident/core/records/values';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, size, space, typography } from '../../theme';
import { AppText } from './AppText';
import { Field, fieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';

type Props = FieldProps &
  Omit<TextInputProps, 'style' | 'secureTextEntry'> & {
    /** A unit, such as "m". */
    suffix?: string;
    icon?: IconName;
    /** Hides the text, with an eye button that shows it. */
    secret?: boolean;
    /** A round button at the end of the field. */
    trailing?: ReactNode;
    /** The shape of a search box. */
    pill?: boolean;
    /** A multiline field that starts two lines high. */
    short?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  suffix,
  icon,
  secret,
  trailing,
  pill,
  short,
  onFocus,
  onBlur,
  onChangeText,
  ...input
}: Props) {
  const t = useText('common');
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error }}>
      <View
        style={[fieldBox.box, pill && styles.pill, !!error && fieldBox.invalid, focused && fieldBox.focused]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={colors.muted} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          secureTextEntry={secret && !revealed}
          {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onChangeText={(text) => onChangeText?.(withLineBreaks(text, input.multiline ? '\n' : ' '))}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && input.numberOfLines !== 1 && styles.multiline,
            short && styles.short,
          ]}
        />
        {!!suffix && (
          <AppText color="muted" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {secret && (
          <RoundButton
            variant="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'hideText' : 'showText')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.md,
    // The box around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: size.textArea, textAlignVertical: 'top' },
  short: { minHeight: size.shortTextArea },
  pill: { borderRadius: size.button / 2, backgroundColor: colors.card },
  icon: { marginRight: space.sm },
  suffix: { paddingRight: space.md },
});
