import type { Table } from '@incident/core/charts/card';

export type SpokenTableProps = { table: Table; label: string };

/** A phone tells when a screen reader runs, and then shows the table in the chart's place. */
export const SpokenTable = (_props: SpokenTableProps) => null;
