import { problem } from '@incident/core/problems';
import { Suspense, useState, type ReactNode } from 'react';
import { useTypedValue, type Reading } from '../../../hooks/useTypedValue';
import { useProblemText } from '../../../i18n/useProblemText';
import type { FieldProps } from '../../kit/Field';
import type { IconName } from '../../kit/Icon';
import { RoundButton } from '../../kit/RoundButton';
import { TypedField } from './TypedField';

export type PickedValueProps = FieldProps & {
  /** What typed text is kept under until it is a value. */
  name: string;
  value: string | undefined;
  /** Gets a whole value once typing has ended, or `undefined` for an emptied field. */
  onChange: (value: string | undefined) => unknown;
  /** An emptied field is no value either, so the earlier one stands. */
  required?: boolean;
  disabled?: boolean;
};

export type PickerProps = {
  label: string;
  value: string | undefined;
  onPick: (value: string) => void;
  onDismiss: () => void;
};

type Props = PickedValueProps & {
  parse: (typed: string) => string | undefined;
  format: (value: string) => string;
  placeholder: string;
  unreadable: string;
  button: { icon: IconName; label: string };
  picker: (props: PickerProps) => ReactNode;
};

/** A value that can be typed freely or picked. It is tidied once the user leaves the field. */
export function PickedField({
  name,
  value,
  onChange,
  required,
  disabled,
  parse,
  format,
  unreadable,
  button,
  picker,
  ...field
}: Props) {
  const describe = useProblemText();
  const [picking, setPicking] = useState(false);

  function read(text: string): Reading<string | undefined> {
    if (!text.trim()) return required ? { fault: describe(problem('required')) } : { value: undefined };
    const parsed = parse(text);
    return parsed === undefined ? { fault: unreadable } : { value: parsed };
  }
  const typed = useTypedValue({
    name,
    shown: value === undefined ? '' : format(value),
    read,
    onValue: onChange,
  });

  function pick(picked: string) {
    setPicking(false);
    typed.type(format(picked));
    void typed.end();
  }

  return (
    <>
      <TypedField
        {...field}
        typed={typed}
        editable={!disabled}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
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
