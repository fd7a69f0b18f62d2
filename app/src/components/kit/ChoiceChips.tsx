import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './option';
import { Row } from './Row';

type Props<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  disabled?: boolean;
  proposed?: boolean;
} & (
    | {
        many?: false;
        value: Value | undefined;
        onChange: (value: Value) => void;
        /** Lets a second tap on the chosen chip take the choice back. */
        onClear?: () => void;
      }
    | { many: true; value: readonly Value[]; onChange: (values: Value[]) => void }
  );

export function ChoiceChips<Value extends string>(props: Props<Value>) {
  const { label, hideLabel, hint, error, options, disabled, proposed } = props;
  const isChosen = (value: Value) => (props.many ? props.value.includes(value) : props.value === value);

  function press(value: Value) {
    if (props.many) {
      props.onChange(
        isChosen(value) ? props.value.filter((other) => other !== value) : [...props.value, value],
      );
    } else if (isChosen(value) && !proposed) props.onClear?.();
    else props.onChange(value);
  }

  return (
    <Field {...{ label, hideLabel, hint, error }}>
      <Row wrap role={props.many ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={props.many ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={isChosen(option.value)}
            proposed={proposed}
            disabled={disabled}
            onPress={() => press(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
