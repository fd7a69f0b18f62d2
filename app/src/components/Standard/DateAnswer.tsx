import { useState } from 'react';
import { standardText } from '../../i18n/standard';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { DateField } from '../DateField';
import { textOf, type ControlProps } from './control';
import { DateTimeField } from './DateTimeField';
import { useSaveAfterPause } from './useSaveAfterPause';

type Draft = { value: string | undefined };

export function DateAnswer({ question, value, stored, onAnswer, onUnsaved, hint, ...field }: ControlProps) {
  const t = useText(standardText);
  const format = useFormat();
  const saveAfterPause = useSaveAfterPause();
  const [draft, setDraft] = useState<Draft>();

  // An emptied field stays empty, or a proposal would jump back in while the user types another date.
  async function give(given: Draft): Promise<void> {
    const saved = await onAnswer(given.value ?? null);
    if (saved && given.value) setDraft((current) => (current === given ? undefined : current));
  }

  const emptied = draft !== undefined && draft.value === undefined;
  const [lastStored, setLastStored] = useState(stored);
  if (stored !== lastStored) {
    setLastStored(stored);
    if (emptied && stored !== undefined) setDraft(undefined);
  }

  const proposal = emptied && stored === undefined ? textOf(value) : undefined;
  const Control = question.type === 'date' ? DateField : DateTimeField;
  return (
    <Control
      {...field}
      onUnreadable={onUnsaved}
      hint={proposal ? t('countsAs', { day: format.date(proposal) }) : hint}
      value={draft ? draft.value : textOf(value)}
      onChange={(typed) => {
        const given = { value: typed };
        setDraft(given);
        saveAfterPause(() => give(given));
      }}
    />
  );
}
