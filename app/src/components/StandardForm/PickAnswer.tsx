import { labelIn, optionsOf } from '@incident/core/forms/definition';
import { useLanguage } from '../../i18n/language';
import { ChoiceChips } from '../kit/ChoiceChips';
import { Field } from '../kit/Field';
import { Segments } from '../kit/Segments';
import { SelectField } from '../kit/SelectField';
import { codesOf, textOf, type ControlProps } from './control';

/** A longer list opens in a sheet, or one question would fill the screen. */
export const MOST_CHIPS = 9;

export function PickAnswer({ question, value, proposed, onAnswer, label, hint, error }: ControlProps) {
  const language = useLanguage();
  const field = { label, hint, error };
  const chosen = codesOf(value);
  const known = optionsOf(question);
  const options = [
    ...known
      .filter(({ code, retired }) => !retired || chosen.includes(code))
      .map((option) => ({ value: option.code, label: labelIn(option.label, language) })),
    // Such as a department that has since been taken off the list.
    ...chosen
      .filter((code) => !known.some((option) => option.code === code))
      .map((code) => ({ value: code, label: code })),
  ];

  if (question.type === 'many') {
    // "None" excludes the others, and any other choice excludes "none".
    const pick = (codes: string[]) =>
      onAnswer(
        codes.at(-1) === 'none' && !chosen.includes('none')
          ? ['none']
          : codes.filter((code) => codes.length === 1 || code !== 'none'),
      );
    return <ChoiceChips {...field} many {...{ options, proposed }} value={chosen} onChange={pick} />;
  }

  const single = { options, proposed, value: textOf(value) };
  if (question.type === 'ynu') {
    return (
      <Field {...field}>
        <Segments
          {...single}
          label={label}
          onChange={(code) => onAnswer(code === value && !proposed ? null : code)}
        />
      </Field>
    );
  }
  const Control = options.length > MOST_CHIPS ? SelectField : ChoiceChips;
  return <Control {...field} {...single} onChange={onAnswer} onClear={() => onAnswer(null)} />;
}
