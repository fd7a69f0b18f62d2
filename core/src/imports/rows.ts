import type { Answers } from '../records/base';
import { voidReasons, type Incident } from '../records/incident';
import { Fault, meansNothing, type SourceRow } from './cells';
import { clockIn } from './dates';
import type { Identified } from './identity';
import { addAnswers, peopleOf } from './rowAnswers';
import {
  instantOf,
  isDated,
  RowCells,
  type Column,
  type Finding,
  type Layout,
  type RowContext,
} from './rowCells';
import { wordingOf } from './rowWording';
import { ACCIDENT, ACCIDENT_CLASSES, NEAR_MISS, type Target } from './targets';

export type IncidentFields = Identified &
  Pick<Incident, 'status' | 'nearMiss' | 'createdAt'> &
  Partial<Incident>;

/** What one row adds: the fields of an incident, and those of each injured person. */
export interface RowRecords {
  incident: IncidentFields;
  people: Answers[];
  /** Fields that the row does not give, and so cannot correct. */
  assumed: string[];
  /** The headings of filled cells that the fields say in full. */
  readWhole: string[];
  /** The heading of a category that says "accident" and gives no class. */
  unclassedBy?: string;
  siteName?: string;
  /** The site as the file names it, which stays the same when sites are added or renamed. */
  place?: string;
}

export const FALLBACK_CATEGORY = 'safety';
const PLAIN_FIELDS = ['reference', 'address', 'lat', 'lng', 'severity', 'anyoneHurt'];
const WEATHER_FIELDS = Object.entries({
  tempC: 'tempC',
  windKmh: 'windKmh',
  windDirDeg: 'windDirDeg',
  weatherCode: 'code',
});

/** Turns rows into records, and says of each what stands in its way. */
export class RowReader {
  private readonly layout: Layout;
  private readonly questions: Column[];
  private readonly personal: Column[];

  constructor(columns: readonly Column[], targets: ReadonlyMap<string, Target>, context: RowContext) {
    const byKey = new Map(columns.map((column) => [column.target.key, column]));
    this.layout = { ...context, columns, byKey, targets, clock: clockIn(context.library.settings.timeZone) };
    this.questions = columns.filter(({ target }) => target.group === 'form' || target.group === 'otherForm');
    this.personal = columns.filter(({ target }) => target.group === 'person');
  }

  read(row: SourceRow): { records?: RowRecords; findings: Finding[] } {
    const cells = new RowCells(this.layout, row);
    const records = this.compose(cells);
    const kept = cells.kept();
    if (kept.length > 0) records.incident.keptColumns = kept;
    const faults = cells.findings.filter(({ skipped }) => skipped);
    return faults.length > 0 ? { findings: faults } : { records, findings: cells.findings };
  }

  /** When the row happened, without reading the rest of it. One without a date comes before all others. */
  timeOf(row: SourceRow): number {
    const [date, time] = ['occurredAt', 'time'].map((key) => {
      const column = this.layout.byKey.get(key);
      return column && (column.read(column.cellOf(row)) ?? column.fallback);
    });
    if (date instanceof Fault || !isDated(date)) return Number.MIN_SAFE_INTEGER;
    return Date.parse(instantOf(this.layout, date, time));
  }

  private compose(cells: RowCells): RowRecords {
    const occurredAt = cells.pastInstant('occurredAt', cells.values.get('time'));
    if (!occurredAt) cells.report('occurredAt', new Fault('import_no_date'));
    const voidReason = voidReasons.find((reason) => reason === cells.text('status'));
    const status = voidReason ? 'closed' : (cells.text('status') ?? 'closed');
    let category = cells.text('category');
    if (!category && status !== 'draft') {
      cells.report('category', new Fault('import_no_category'));
      category = FALLBACK_CATEGORY;
    }
    const createdAt = occurredAt && (cells.notBefore('createdAt', occurredAt) ?? occurredAt);

    const accidentClass = category && Object.hasOwn(ACCIDENT_CLASSES, category) ? category : undefined;

    // Not spread: adding to such a copy gives each row a shape of its own, which is slow and fills the heap.
    const { title, description } = wordingOf(cells);
    const fields: Record<string, unknown> = {
      title,
      description,
      occurredAt,
      createdAt,
      status,
      voidReason,
      category: category === NEAR_MISS || category === ACCIDENT || accidentClass ? 'safety' : category,
      nearMiss: category === NEAR_MISS || cells.text('nearMiss') === 'yes',
    };
    if (status === 'closed' && createdAt) fields.closedAt = cells.notBefore('closedAt', createdAt);
    for (const key of PLAIN_FIELDS) fields[key] = cells.stored(key);
    const weather = WEATHER_FIELDS.flatMap(([key, name]) =>
      cells.values.has(key) ? [[name, cells.values.get(key)]] : [],
    );
    if (weather.length > 0) fields.weather = { ...Object.fromEntries(weather), source: 'manual' };

    const reporter = cells.text('reporter');
    if (reporter)
      fields.reporterUid = this.layout.byKey.get('reporter')?.words?.entry(reporter).code || undefined;
    const place = cells.text('site');
    const site = place === undefined ? undefined : this.layout.sites.siteOf(place);
    if (site) fields.siteId = site.id;
    else if (place && !meansNothing(place)) {
      fields.address = cells.stored('address', [place, fields.address].filter(Boolean).join(', '), 'site');
    }

    if (reporter && !fields.reporterUid && !meansNothing(reporter))
      cells.unsaid.add(cells.headingOf('reporter'));
    // "Without lost time" is more than the incident can say before its person is classed.
    const unclassedBy = category === ACCIDENT ? cells.headingOf('category') : undefined;
    if (unclassedBy) cells.unsaid.add(unclassedBy);

    const countsNobody = (cells.values.get('injury.injured') ?? cells.values.get('injury.victims')) === 0;
    if (category === ACCIDENT && !fields.nearMiss && !countsNobody) fields.anyoneHurt ??= 'yes';
    const people = peopleOf(cells, this.personal, accidentClass, fields.anyoneHurt === 'yes');
    if (people.length > 0) fields.anyoneHurt ??= 'yes';
    else if (countsNobody) fields.anyoneHurt ??= 'no';
    if (cells.values.get('injury.dead')) fields.severity ??= 'fatal';
    const assumed = ['status', 'category', 'createdAt'].filter((key) => !cells.given.has(key));
    if (voidReason) assumed.push('status');
    if (this.layout.byKey.has('title') && !cells.given.has('title')) assumed.push('ownTitle');
    const date = cells.values.get('occurredAt');
    if (!cells.given.has('time') && isDated(date) && !date.time) assumed.push('time');
    if (cells.findings.some(({ fault }) => fault.code === 'import_no_title')) assumed.push('title');
    if (!cells.given.has('category') && !cells.given.has('nearMiss')) assumed.push('nearMiss');
    if (!cells.given.has('injury.injured') && !cells.given.has('injury.victims')) assumed.push('people');
    const incident = fields as IncidentFields;
    addAnswers(cells, this.questions, incident, people);
    return {
      incident,
      people,
      assumed,
      readWhole: this.layout.columns.flatMap(({ target, heading }) =>
        heading && cells.given.has(target.key) && !cells.unsaid.has(heading) ? heading : [],
      ),
      unclassedBy,
      siteName: site?.name,
      place: place && !meansNothing(place) ? place : undefined,
    };
  }
}
