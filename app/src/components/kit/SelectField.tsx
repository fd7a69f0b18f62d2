import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../i18n/useText';
import { colors, space } from '../../theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Field, fieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

type Props<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Offers to take the choice back. */
  onClear?: () => void;
  placeholder?: string;
  /** A filter chip in place of a labelled field. */
  chip?: boolean;
  disabled?: boolean;
};

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  onClear,
  placeholder,
  chip,
  disabled,
  ...field
}: Props<Value>) {
  const t = useText('common');
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  const control = { disabled, onPress: () => setOpen(true) };
  const name = `${field.label}: ${shown}`;
  return (
    <>
      {chip ? (
        <Chip
          {...control}
          label={shown}
          accessibilityLabel={name}
          selected={!!chosen}
          trailingIcon="chevron-down"
        />
      ) : (
        <Field {...field}>
          <Touchable
            {...control}
            aria-label={name}
            style={[fieldBox.box, styles.box, !!field.error && fieldBox.invalid]}
          >
            <AppText variant="input" color={chosen ? 'heading' : 'muted'} grow>
              {shown}
            </AppText>
            <Icon name="chevron-down" color={colors.muted} />
          </Touchable>
        </Field>
      )}
      {open && (
        <OptionSheet
          title={field.label}
          {...{ options, value, onChange, onClear }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingRight: space.md, paddingVertical: space.sm },
});
