import type { FormLibrary } from '../forms/library';
import type { Answer } from '../records/base';
import { KEPT_CHARACTERS, type KeptColumn } from '../records/incident';
import { shorten } from '../text/excerpt';
import { dayIn, type Day } from '../time/calendar';
import { Fault, textOf, type Cell, type SourceRow } from './cells';
import { check, type ColumnReader, type Dated, type Value } from './columns';
import type { clockIn } from './dates';
import type { SiteChoice } from './sites';
import type { Target } from './targets';

export interface Column extends ColumnReader {
  target: Target;
  /** Absent for a target that has only a default. */
  heading: string | undefined;
  cellOf(row: SourceRow): Cell;
  fallback?: Value;
}

/** A column of the file that is not left out. Without a target, all its cells are kept as text. */
export interface Source {
  heading: string;
  cellOf(row: SourceRow): Cell;
  hasTarget: boolean;
}

export interface Finding {
  fault: Fault;
  column?: string;
  skipped: boolean;
}

export interface RowContext {
  library: FormLibrary;
  sites: SiteChoice;
  now: number;
  today: Day;
  sources: readonly Source[];
}

/** What all rows of a file have in common. */
export interface Layout extends RowContext {
  columns: readonly Column[];
  byKey: ReadonlyMap<string, Column>;
  targets: ReadonlyMap<string, Target>;
  clock: ReturnType<typeof clockIn>;
}

/** Without these there is no incident. Any other cell that cannot be read is kept as text. */
const NEEDED = ['occurredAt'];

export const isDated = (value: Value | undefined): value is Dated =>
  typeof value === 'object' && 'day' in value;

/** A time from a column of its own replaces the one in the date's cell. */
export function instantOf(
  { clock }: Layout,
  { day, time: inCell = 0, offset }: Dated,
  apart?: Value | Fault,
): string {
  const time = typeof apart === 'number' ? apart : inCell;
  return new Date(offset === undefined ? clock(day, time) : Date.parse(day) + time - offset).toISOString();
}

/** The values of one row by their target, and what there is to remark on them. */
export class RowCells {
  readonly values = new Map<string, Value>();
  readonly findings: Finding[] = [];
  /** The headings of cells that say more than the incident's fields will. */
  readonly unsaid = new Set<string | undefined>();
  /** The targets whose value is the row's own, and no default. */
  readonly given = new Set<string>();

  constructor(
    readonly layout: Layout,
    readonly row: SourceRow,
  ) {
    for (const { target, heading, read, isRough, cellOf, fallback } of layout.columns) {
      const cell = cellOf(row);
      const own = read(cell);
      if (own instanceof Fault) this.report(target.key, own);
      else if (own !== undefined) this.given.add(target.key);
      if (isRough?.(cell)) this.unsaid.add(heading);
      const value = own instanceof Fault ? fallback : (own ?? fallback);
      if (value !== undefined) this.values.set(target.key, value);
    }
  }

  headingOf(key: string): string | undefined {
    return this.layout.byKey.get(key)?.heading;
  }

  /** Whatever is remarked on is also kept in the file's own words. */
  report(key: string, fault: Fault, skipped = NEEDED.includes(key)): undefined {
    const column = this.headingOf(key);
    this.unsaid.add(column);
    // A date that cannot be read is not also missing.
    if (!this.findings.some((one) => one.column === column && one.skipped >= skipped)) {
      this.findings.push({ fault, column, skipped });
    }
  }

  kept(): KeptColumn[] {
    const max = KEPT_CHARACTERS;
    return this.layout.sources.flatMap(({ heading, cellOf, hasTarget }) => {
      const text = hasTarget && !this.unsaid.has(heading) ? '' : textOf(cellOf(this.row));
      if (text.length <= max) return text ? { heading, text } : [];
      this.findings.push({ fault: new Fault('import_kept_cut', { max }), column: heading, skipped: false });
      return { heading, text: shorten(text, max) };
    });
  }

  /** The value as it will be stored. Text that is too long is cut, with a remark. */
  stored(key: string, value = this.values.get(key), from = key): Answer | undefined {
    const target = this.layout.targets.get(key);
    if (value === undefined || !target) return undefined;
    const { type, options } = target.question;
    if (isDated(value)) return type === 'date' ? value.day : instantOf(this.layout, value);
    if (typeof value !== 'string' || options || type === 'ynu') return value;
    const checked = check(target, value);
    if (!(checked instanceof Fault)) return checked;
    if (checked.code !== 'too_long') return this.report(from, checked);
    this.report(from, new Fault('import_cut', checked.params));
    return shorten(value, Number(checked.params?.max));
  }

  text(key: string): string | undefined {
    const value = this.values.get(key);
    return typeof value === 'string' ? value : undefined;
  }

  pastInstant(key: string, time?: Value): string | undefined {
    const value = this.values.get(key);
    if (!isDated(value)) return undefined;
    const instant = instantOf(this.layout, value, time);
    if (Date.parse(instant) <= this.layout.now) return instant;
    return this.report(key, new Fault('import_in_future', { value: value.day }));
  }

  /** A date without a time stands for its midnight, which must not put it before an event on that same day. */
  notBefore(key: string, earliest: string): string | undefined {
    const instant = this.pastInstant(key);
    if (!instant || instant >= earliest) return instant;
    const { timeZone } = this.layout.library.settings;
    if (dayIn(timeZone, instant) === dayIn(timeZone, earliest)) return earliest;
    return this.report(key, new Fault('import_date_too_early'));
  }
}
