import type { Month } from '@incident/core/kpis/period';
import { parseHours } from '@incident/core/kpis/typedHours';
import { hoursId } from '@incident/core/records/hours';
import { useState } from 'react';
import { currentRecords, save, useOrganisation } from '../../store/records';
import { useSaveAfterPause } from '../Standard/useSaveAfterPause';

/** What was typed for a month, until it is saved and the field is left. */
export interface Draft {
  text: string;
  failure?: unknown;
}

interface Cell {
  id: string;
  month: Month;
  siteId?: string;
}

async function saveHours({ id, month, siteId }: Cell, text: string): Promise<void> {
  const hours = parseHours(text);
  if (hours === (currentRecords().get('hours', id)?.hours ?? null)) return;
  await save({ entity: 'hours', recordId: id, fields: { month, hours, ...(siteId && { siteId }) } });
}

export function useHoursEntry(siteId: string | undefined) {
  const { id: orgId } = useOrganisation();
  const [drafts, setDrafts] = useState<Record<string, Draft | undefined>>({});
  const cellOf = (month: Month): Cell => ({ id: hoursId(orgId, month, siteId), month, siteId });

  const afterPause = useSaveAfterPause();

  /** Resolves to whether it was saved. Text that was not stays in its field, with the reason. */
  async function commit(month: Month, text: string): Promise<boolean> {
    const cell = cellOf(month);
    afterPause.cancel();
    const draft = await saveHours(cell, text).then(
      () => undefined,
      (failure: unknown) => ({ text, failure }),
    );
    setDrafts((all) => ({ ...all, [cell.id]: draft }));
    return !draft;
  }

  function type(month: Month, text: string): void {
    const cell = cellOf(month);
    setDrafts((all) => ({ ...all, [cell.id]: { text } }));
    // Half a number is no error yet: a failure shows once the field is left.
    afterPause(() => saveHours(cell, text).catch(() => {}));
  }

  return { draftOf: (month: Month) => drafts[cellOf(month).id], type, commit };
}
