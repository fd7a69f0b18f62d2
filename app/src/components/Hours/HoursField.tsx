import { parseHours, pastedCells } from '@incident/core/kpis/typedHours';
import type { ComponentProps } from 'react';
import { useTypedValue, type Reading } from '../../hooks/useTypedValue';
import { useFormat } from '../../i18n/useFormat';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { useIsTyping } from '../../store/typing';
import type { TextField } from '../kit/TextField';
import { TypedField } from '../shared/typing/TypedField';
import { cellName, saveHours, type Cell } from './cells';

/** Two, so that a saved value never reads as thousands when it is edited again. */
const DECIMALS = 2;

type Props = Pick<ComponentProps<typeof TextField>, 'ref' | 'placeholder'> & {
  cell: Cell;
  saved: number | undefined;
  onPaste: (cells: string[]) => void;
  onNext: () => void;
};

export function HoursField({ cell, saved, onPaste, onNext, ...field }: Props) {
  const t = useText('hours');
  const format = useFormat();
  const describe = useProblemText();
  const isTyping = useIsTyping(cellName(cell));

  function read(text: string): Reading<number | null> {
    try {
      return { value: parseHours(text) };
    } catch (refusal) {
      return { fault: describe(refusal) };
    }
  }
  const typed = useTypedValue({
    name: cellName(cell),
    shown: saved === undefined ? '' : format.number(saved, DECIMALS),
    read,
    onValue: (hours) => saveHours(cell, hours),
  });

  function change(text: string) {
    const cells = pastedCells(text);
    if (!/[\t\r\n]/.test(text.trim())) return typed.type(cells[0] ?? '');
    typed.discard();
    void typed.end();
    onPaste(cells);
  }

  return (
    <TypedField
      {...field}
      hideLabel
      typed={typed}
      label={format.date(cell.month, 'monthYear')}
      suffix={t('unit')}
      inputMode="decimal"
      enterKeyHint="next"
      // A single-line field would lose the line breaks of a pasted column.
      multiline
      numberOfLines={1}
      // Enter moves on: a phone reads the first of these, the web the second.
      submitBehavior="submit"
      blurOnSubmit
      // Coming back from another window is a focus too, and must not select half a number.
      selectTextOnFocus={!isTyping}
      onChangeText={change}
      onSubmitEditing={() => {
        void typed.end();
        onNext();
      }}
    />
  );
}
