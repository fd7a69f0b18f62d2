import { Suspense, useEffect, useState, type ReactNode } from 'react';
import type { FieldProps } from './Field';
import type { IconName } from './Icon';
import { RoundButton } from './RoundButton';
import { TextField } from './TextField';

export type TypedValueProps = FieldProps & {
  value: string | undefined;
  /** Gets `undefined` while the field is empty or can't be read, so a form never saves a value that is not shown. */
  onChange: (value: string | undefined) => void;
  /** Told whether the field was left with something in it that is no value. */
  onUnreadable?: (unreadable: boolean) => void;
  disabled?: boolean;
};

export type PickerProps = {
  label: string;
  value: string | undefined;
  onPick: (value: string) => void;
  onDismiss: () => void;
};

type Props = TypedValueProps & {
  parse: (typed: string) => string | undefined;
  format: (value: string) => string;
  placeholder: string;
  unreadable: string;
  button: { icon: IconName; label: string };
  picker: (props: PickerProps) => ReactNode;
};

/** A value that can be typed freely or picked. It is tidied once the user leaves the field. */
export function TypedField({
  value,
  onChange,
  onUnreadable,
  disabled,
  error,
  parse,
  format,
  unreadable,
  button,
  picker,
  ...field
}: Props) {
  const [typed, setTyped] = useState<string>();
  const [focused, setFocused] = useState(false);
  const [picking, setPicking] = useState(false);
  const staysUnreadable = !focused && value === undefined && !!typed?.trim() && parse(typed) === undefined;
  const tidy = value === undefined ? '' : format(value);
  useEffect(() => onUnreadable?.(staysUnreadable), [onUnreadable, staysUnreadable]);

  function type(text: string) {
    setTyped(text);
    const parsed = parse(text);
    if (parsed !== value) onChange(parsed);
  }

  function pick(picked: string) {
    setPicking(false);
    setTyped(undefined);
    onChange(picked);
  }

  return (
    <>
      <TextField
        {...field}
        value={focused || staysUnreadable ? (typed ?? tidy) : tidy}
        error={staysUnreadable ? unreadable : error}
        editable={!disabled}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        autoComplete="off"
        onChangeText={type}
        onFocus={() => {
          if (!staysUnreadable) setTyped(undefined);
          setFocused(true);
        }}
        onBlur={() => setFocused(false)}
        trailing={
          <RoundButton variant="plain" {...button} disabled={disabled} onPress={() => setPicking(true)} />
        }
      />
      {picking && (
        <Suspense>
          {picker({ label: field.label, value, onPick: pick, onDismiss: () => setPicking(false) })}
        </Suspense>
      )}
    </>
  );
}
