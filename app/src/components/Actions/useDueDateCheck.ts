import type { Action } from '@incident/core/records/action';
import { useState } from 'react';
import { useDates } from '../../hooks/useDates';
import { useText } from '../../i18n/useText';
import { useKept } from '../../store/kept';
import { confirm } from '../kit/confirm';

/** Asks why a due date moves, and whether one in the past is meant. */
export function useDueDateCheck(action: Action | undefined) {
  const t = useText('actions');
  const dates = useDates();
  const [reason = '', setReason] = useKept<string>(`dueDateReason/${action?.id ?? 'new'}`);
  const [isAsked, setAsked] = useState(false);
  const moves = (dueDate: string | undefined) => !!action && !!dueDate && dueDate !== action.dueDate;

  /** Resolves to the fields to save with the date, or to nothing if the user has more to do first. */
  async function check({ dueDate }: Partial<Action>) {
    if (!dueDate || dueDate === action?.dueDate) return {};
    if (action && !reason.trim()) return void setAsked(true);
    const question = {
      title: t('pastTitle'),
      text: t('pastHint', { day: dates.date(dueDate) }),
      confirmLabel: t('pastKeep'),
      cancelLabel: t('pastChange'),
    };
    if (dueDate < dates.today && !(await confirm(question))) return undefined;
    return action ? { dueDateReason: reason } : {};
  }

  return {
    moves,
    check,
    end: () => setReason(undefined),
    field: {
      label: t('whyMoved'),
      hint: action && t('whyMovedHint', { day: dates.date(action.dueDate) }),
      error: isAsked && !reason.trim() ? t('whyMovedMissing') : undefined,
      value: reason,
      onChangeText: (text: string) => setReason(text || undefined),
    },
  };
}
