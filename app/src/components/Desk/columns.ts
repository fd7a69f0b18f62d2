import { compareText } from '@incident/core/text/order';
import { useMemo, useState, type ReactNode } from 'react';
import { table } from '../../theme/table';

export interface Column<R> {
  key: string;
  heading: string;
  /** Absent for the one that takes the rest. */
  width?: number;
  /** Of the columns that do not all fit, the highest goes first. Without it, a column always shows. */
  spare?: number;
  /** Empty ones go last, either way. */
  sortBy: (record: R) => string | number | undefined;
  cell: (record: R) => ReactNode;
}

export interface Sort {
  key: string;
  descending: boolean;
}

export function fitting<R>(columns: readonly Column<R>[], room: number): readonly Column<R>[] {
  const needed = columns.reduce((sum, { width = table.main }) => sum + width, 0);
  const most = Math.max(...columns.map(({ spare = 0 }) => spare));
  return needed <= room || most === 0
    ? columns
    : fitting(
        columns.filter(({ spare }) => spare !== most),
        room,
      );
}

function sorted<R>(records: readonly R[], { sortBy }: Column<R>, descending: boolean): R[] {
  return records
    .map((record) => ({ record, value: sortBy(record) }))
    .sort(({ value: a }, { value: b }) => {
      if (a === undefined || b === undefined) return Number(a === undefined) - Number(b === undefined);
      const order = typeof a === 'string' ? compareText(a, String(b)) : a - Number(b);
      return descending ? -order : order;
    })
    .map(({ record }) => record);
}

/** The records in the order of the heading that was pressed. A third press gives the list's own order back. */
export function useSorted<R>(records: readonly R[], columns: readonly Column<R>[]) {
  const [sort, setSort] = useState<Sort>();
  const rows = useMemo(() => {
    const column = columns.find(({ key }) => key === sort?.key);
    return sort && column ? sorted(records, column, sort.descending) : records;
  }, [records, columns, sort]);
  function onSort(key: string) {
    if (sort?.key !== key) setSort({ key, descending: false });
    else setSort(sort.descending ? undefined : { key, descending: true });
  }
  return { rows, columns, sort, onSort };
}
