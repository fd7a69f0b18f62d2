import type { Month } from '@incident/core/kpis/period';
import type { Paste } from '@incident/core/kpis/typedHours';
import { useState, type ComponentProps } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { keepTyped, readTyped } from '../../store/typing';
import type { Notice } from '../kit/Notice';
import { cellName, savedHours, saveHours, type Cell } from './cells';

interface Replaced {
  cell: Cell;
  was: number | null;
  text: string;
  hours?: number;
}

/** Saves pasted hours, and gives the notice that says how it went and offers to undo it. */
export function usePaste(siteId: string | undefined) {
  const t = useText('hours');
  const format = useFormat();
  const describe = useProblemText();
  const [notice, setNotice] = useState<ComponentProps<typeof Notice>>();

  /** What was changed again since the paste stays. */
  async function undo(replaced: Replaced[]) {
    const action = { label: t('undo'), onPress: () => void undo(replaced) };
    try {
      for (const { cell, was, text, hours } of replaced) {
        if (readTyped(cellName(cell)) === text) keepTyped(cellName(cell), undefined);
        if (savedHours(cell) === hours) await saveHours(cell, was);
      }
      setNotice({ tone: 'neutral', text: t('undone') });
    } catch (failure) {
      setNotice({ tone: 'danger', text: describe(failure), action });
    }
  }

  /** Text that is not saved stays in its field. */
  async function apply({ months }: Paste) {
    const replaced: Replaced[] = [];
    const refused: Month[] = [];
    for (const { month, text, hours } of months) {
      const cell = { month, siteId };
      replaced.push({ cell, was: savedHours(cell), text, hours });
      const saved =
        hours !== undefined &&
        (await saveHours(cell, hours).then(
          () => true,
          () => false,
        ));
      keepTyped(cellName(cell), saved ? undefined : text);
      if (!saved) refused.push(month);
    }
    const filled = t('pasted', { count: months.length - refused.length });
    const unsaved = t('unsaved', {
      months: refused.map((month) => format.date(month, 'monthYear')).join(', '),
    });
    setNotice({
      tone: refused.length > 0 ? 'warning' : 'success',
      text: refused.length > 0 ? `${filled} ${unsaved}` : filled,
      action: { label: t('undo'), onPress: () => void undo(replaced) },
    });
  }

  return { apply, notice };
}
