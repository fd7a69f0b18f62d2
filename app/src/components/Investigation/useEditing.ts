import type { BaseRecord } from '@incident/core/records/base';
import { useState } from 'react';

/** Which of `records` a sheet is open on. It closes when a colleague removes that one. */
export function useEditing<R extends BaseRecord>(records: readonly R[] = []) {
  const [editing, setEditing] = useState<{ id?: string }>();
  const record = records.find(({ id }) => id === editing?.id);
  return {
    open: (id?: string) => setEditing({ id }),
    sheet: editing && (record || !editing.id) ? { record, onClose: () => setEditing(undefined) } : undefined,
  };
}
