import { CaseAnswers } from '../forms/caseAnswers';
import { BUILT_IN_PLACES } from '../forms/catalogue';
import type { FormLibrary } from '../forms/library';
import { KEPT_CHARACTERS, voidReasons, type Incident, type KeptColumn } from '../records/incident';
import type { Injury } from '../records/injury';
import type { Answer, Answers } from '../records/base';
import { codePointCount, textLimits } from '../records/values';
import { dayIn, type Day } from '../time/calendar';
import { shorten } from '../text/excerpt';
import { Fault, meansNothing, textOf, type Cell, type SourceRow } from './cells';
import { check, type ColumnReader, type Dated, type Value } from './columns';
import { clockIn } from './dates';
import type { Identified } from './identity';
import type { SiteChoice } from './sites';
import { ACCIDENT, ACCIDENT_CLASSES, NEAR_MISS, type Target } from './targets';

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

export interface Finding {
  fault: Fault;
  column?: string;
  skipped: boolean;
}

interface Context {
  library: FormLibrary;
  sites: SiteChoice;
  now: number;
  today: Day;
  sources: readonly Source[];
}

export const FALLBACK_CATEGORY = 'safety';
const PLAIN_FIELDS = ['reference', 'address', 'lat', 'lng', 'severity', 'anyoneHurt'];
const WEATHER_FIELDS = Object.entries({
  tempC: 'tempC',
  windKmh: 'windKmh',
  windDirDeg: 'windDirDeg',
  weatherCode: 'code',
});
/** A register fills these in for incidents in which nobody was hurt. */
const NO_INJURY: readonly Answer[] = [0, 'no', 'none', 'unknown'];
/** Without these there is no incident. Any other cell that cannot be read is kept as text. */
const NEEDED = ['occurredAt'];
const SHORTEST_TITLE = 3;
const FIRST_SENTENCE = /^.{20,}?[a-z]{3}[.!?](?= [A-Z])/;

const isDated = (value: Value | undefined): value is Dated => typeof value === 'object' && 'day' in value;
const oneLine = (text: string) => text.replace(/\s+/g, (gap) => (/[\n\t]/.test(gap) ? ' ' : gap));
const fitsTitle = (text: string) => codePointCount(text) <= textLimits.title;

function titleFrom(description: string): string {
  const start = oneLine(description.slice(0, textLimits.title * 3));
  if (fitsTitle(start)) return start;
  const sentence = FIRST_SENTENCE.exec(start)?.[0];
  return sentence && fitsTitle(sentence) ? sentence : shorten(start, textLimits.title);
}

/** Turns rows into records, and says of each what stands in its way. */
export class RowReader {
  private readonly clock: ReturnType<typeof clockIn>;
  private readonly byKey: Map<string, Column>;
  private readonly questions: Column[];
  private readonly personal: Column[];
  private values = new Map<string, Value>();
  private findings: Finding[] = [];
  /** The headings of cells that say more than the incident's fields will. */
  private unsaid = new Set<string | undefined>();
  /** The targets whose value is the row's own, and no default. */
  private given = new Set<string>();

  constructor(
    private readonly columns: readonly Column[],
    private readonly targets: ReadonlyMap<string, Target>,
    private readonly context: Context,
  ) {
    this.clock = clockIn(context.library.settings.timeZone);
    this.byKey = new Map(columns.map((column) => [column.target.key, column]));
    this.questions = columns.filter(({ target }) => target.group === 'form' || target.group === 'otherForm');
    this.personal = columns.filter(({ target }) => target.group === 'person');
  }

  read(row: SourceRow): { records?: RowRecords; findings: Finding[] } {
    this.values = new Map();
    this.findings = [];
    this.unsaid = new Set();
    this.given = new Set();
    for (const { target, heading, read, isRough, cellOf, fallback } of this.columns) {
      const cell = cellOf(row);
      const own = read(cell);
      if (own instanceof Fault) this.report(target.key, own);
      else if (own !== undefined) this.given.add(target.key);
      if (isRough?.(cell)) this.unsaid.add(heading);
      const value = own instanceof Fault ? fallback : (own ?? fallback);
      if (value !== undefined) this.values.set(target.key, value);
    }
    const records = this.compose(row);
    const kept = this.kept(row);
    if (kept.length > 0) records.incident.keptColumns = kept;
    const faults = this.findings.filter(({ skipped }) => skipped);
    return faults.length > 0 ? { findings: faults } : { records, findings: this.findings };
  }

  /** When the row happened, without reading the rest of it. One without a date comes before all others. */
  timeOf(row: SourceRow): number {
    const [date, time] = ['occurredAt', 'time'].map((key) => {
      const column = this.byKey.get(key);
      return column && (column.read(column.cellOf(row)) ?? column.fallback);
    });
    if (date instanceof Fault || !isDated(date)) return Number.MIN_SAFE_INTEGER;
    return Date.parse(this.instant(typeof time === 'number' ? { ...date, time } : date));
  }

  /** Whatever is remarked on is also kept in the file's own words. */
  private report(key: string, fault: Fault, skipped = NEEDED.includes(key)): undefined {
    const column = this.byKey.get(key)?.heading;
    this.unsaid.add(column);
    // A date that cannot be read is not also missing.
    if (!this.findings.some((one) => one.column === column && one.skipped >= skipped)) {
      this.findings.push({ fault, column, skipped });
    }
  }

  private kept(row: SourceRow): KeptColumn[] {
    const max = KEPT_CHARACTERS;
    return this.context.sources.flatMap(({ heading, cellOf, hasTarget }) => {
      const text = hasTarget && !this.unsaid.has(heading) ? '' : textOf(cellOf(row));
      if (text.length <= max) return text ? { heading, text } : [];
      this.findings.push({ fault: new Fault('import_kept_cut', { max }), column: heading, skipped: false });
      return { heading, text: shorten(text, max) };
    });
  }

  private instant({ day, time = 0, offset }: Dated): string {
    return new Date(
      offset === undefined ? this.clock(day, time) : Date.parse(day) + time - offset,
    ).toISOString();
  }

  /** The value as it will be stored. Text that is too long is cut, with a remark. */
  private stored(key: string, value = this.values.get(key), from = key): Answer | undefined {
    const target = this.targets.get(key);
    if (value === undefined || !target) return undefined;
    const { type, options } = target.question;
    if (isDated(value)) return type === 'date' ? value.day : this.instant(value);
    if (typeof value !== 'string' || options || type === 'ynu') return value;
    const checked = check(target, value);
    if (!(checked instanceof Fault)) return checked;
    if (checked.code !== 'too_long') return this.report(from, checked);
    this.report(from, new Fault('import_cut', checked.params));
    return shorten(value, Number(checked.params?.max));
  }

  private text(key: string): string | undefined {
    const value = this.values.get(key);
    return typeof value === 'string' ? value : undefined;
  }

  private pastInstant(key: string, time?: Value): string | undefined {
    const value = this.values.get(key);
    if (!isDated(value)) return undefined;
    const instant = this.instant(typeof time === 'number' ? { ...value, time } : value);
    if (Date.parse(instant) <= this.context.now) return instant;
    return this.report(key, new Fault('import_in_future', { value: value.day }));
  }

  /** A date without a time stands for its midnight, which must not put it before an event on that same day. */
  private notBefore(key: string, earliest: string): string | undefined {
    const instant = this.pastInstant(key);
    if (!instant || instant >= earliest) return instant;
    const { timeZone } = this.context.library.settings;
    if (dayIn(timeZone, instant) === dayIn(timeZone, earliest)) return earliest;
    return this.report(key, new Fault('import_date_too_early'));
  }

  /** A row with only a date and a number was filled in ahead of time. One that says more is named after its day. */
  private titleWithoutWords(row: SourceRow, key: string): string | undefined {
    const bare = ['occurredAt', 'time', 'reference'].map((one) => this.byKey.get(one)?.heading);
    const saysMore = this.context.sources.some(
      ({ heading, cellOf }) => !bare.includes(heading) && textOf(cellOf(row)),
    );
    this.report(key, new Fault('import_no_title'), !saysMore);
    const date = this.values.get('occurredAt');
    return isDated(date) ? date.day : undefined;
  }

  private wording(row: SourceRow): { title?: Answer; description?: Answer } {
    let [title, description] = [this.text('title'), this.text('description')];
    const from = description ? 'description' : 'title';
    if (title && description && meansNothing(title)) title = undefined;
    if (title && codePointCount(title) < SHORTEST_TITLE) {
      this.unsaid.add(this.byKey.get('title')?.heading);
      title = undefined;
    }
    if (title && !fitsTitle(oneLine(title))) {
      this.report('title', new Fault('import_title_moved', { max: textLimits.title }));
      description = description?.startsWith(title) ? description : [title, description].join('\n\n').trim();
      title = undefined;
    }
    const titleSource = title || !description ? (this.byKey.has('title') ? 'title' : 'description') : from;
    const kind = textOf(this.byKey.get('category')?.cellOf(row) ?? '');
    // A row that says no more than "Accident" is an accident all the same.
    const chosen = [title && oneLine(title), description && titleFrom(description), titleFrom(kind)].find(
      (text) => text && codePointCount(text) >= SHORTEST_TITLE,
    );
    if (!chosen) return { title: this.titleWithoutWords(row, titleSource) };
    return {
      title: this.stored('title', chosen, titleSource),
      description: this.stored('description', description, from),
    };
  }

  /** The dead come last, and are counted beside the injured. */
  private people(accidentClass: string | undefined, someoneHurt: boolean): Answers[] {
    const first: Answers = {};
    for (const { target } of this.personal) {
      const value = this.stored(target.key);
      const isBlank = target.question.type === 'text' && meansNothing(String(value));
      if (value !== undefined && !isBlank) first[target.question.key] = value;
    }
    const { injured = 0, dead = 0, victims = 0, caseClass, ...injury } = first;
    const named = Array.isArray(caseClass) ? caseClass : accidentClass ? [accidentClass] : [];
    const deaths = Number(dead);
    const classes = deaths > 0 ? named.filter((code) => code !== 'fat') : named;
    const hasPerson = Object.values(injury).some((value) => someoneHurt || !NO_INJURY.includes(value));
    const living = Math.max(Number(injured), classes.length, Math.max(Number(victims), +hasPerson) - deaths);
    // The days of a row are its total, so they go to someone who lost time.
    const holder = deaths > 0 && injury.died === 'yes' ? living : Math.max(classes.indexOf('lwc'), 0);
    return Array.from({ length: living + deaths }, (_, index) => ({
      ...(injury.relation && { relation: injury.relation }),
      ...(index === holder && injury),
      ...(classes[index] && { caseClass: classes[index] }),
      ...(deaths > 0 && { died: index < living ? 'no' : 'yes' }),
    }));
  }

  private addAnswers(incident: IncidentFields, people: Answers[]) {
    const maps = { standardFields: {} as Answers, industryFields: {} as Answers };
    const conditional: Target[] = [];
    const { library, today } = this.context;
    for (const { target } of this.questions) {
      const value = this.stored(target.key);
      if (value === undefined) continue;
      const { key } = target.question;
      maps[target.key.startsWith('industryFields.') ? 'industryFields' : 'standardFields'][key] = value;
      if (target.formVersion) incident.answerForms = { ...incident.answerForms, [key]: target.formVersion };
      const places = library.current.places.get(key) ?? BUILT_IN_PLACES.get(key);
      if (!places?.some(({ question, section }) => !question.when && !section.when)) conditional.push(target);
      Object.assign(incident, maps, { formId: library.current.id });
    }
    if (conditional.length === 0 || !incident.occurredAt) return;

    const injuries = people.map(
      (person) => ({ bodyParts: [], createdAt: '', ...person }) as unknown as Injury,
    );
    const hidden = () => {
      const answers = new CaseAnswers(library, { incident: incident as Incident, injuries }, today);
      return conditional.filter(({ question }) => answers.value(question.key) === undefined);
    };
    let lost = hidden();
    // Whoever answered the questions of a full investigation held one.
    if (lost.length > 0 && maps.standardFields.fullInvestigation === undefined) {
      maps.standardFields.fullInvestigation = 'yes';
      const stillLost = hidden();
      if (stillLost.length === lost.length) delete maps.standardFields.fullInvestigation;
      lost = stillLost;
    }
    for (const { key } of lost) this.report(key, new Fault('import_answer_hidden'));
  }

  private compose(row: SourceRow): RowRecords {
    const occurredAt = this.pastInstant('occurredAt', this.values.get('time'));
    if (!occurredAt) this.report('occurredAt', new Fault('import_no_date'));
    const voidReason = voidReasons.find((reason) => reason === this.text('status'));
    const status = voidReason ? 'closed' : (this.text('status') ?? 'closed');
    let category = this.text('category');
    if (!category && status !== 'draft') {
      this.report('category', new Fault('import_no_category'));
      category = FALLBACK_CATEGORY;
    }
    const createdAt = occurredAt && (this.notBefore('createdAt', occurredAt) ?? occurredAt);

    const accidentClass = category && Object.hasOwn(ACCIDENT_CLASSES, category) ? category : undefined;

    // Not spread: adding to such a copy gives each row a shape of its own, which is slow and fills the heap.
    const { title, description } = this.wording(row);
    const fields: Record<string, unknown> = {
      title,
      description,
      occurredAt,
      createdAt,
      status,
      voidReason,
      category: category === NEAR_MISS || category === ACCIDENT || accidentClass ? 'safety' : category,
      nearMiss: category === NEAR_MISS || this.text('nearMiss') === 'yes',
    };
    if (status === 'closed' && createdAt) fields.closedAt = this.notBefore('closedAt', createdAt);
    for (const key of PLAIN_FIELDS) fields[key] = this.stored(key);
    const weather = WEATHER_FIELDS.flatMap(([key, name]) =>
      this.values.has(key) ? [[name, this.values.get(key)]] : [],
    );
    if (weather.length > 0) fields.weather = { ...Object.fromEntries(weather), source: 'manual' };

    const reporter = this.text('reporter');
    if (reporter) fields.reporterUid = this.byKey.get('reporter')?.words?.entry(reporter).code || undefined;
    const place = this.text('site');
    const site = place === undefined ? undefined : this.context.sites.siteOf(place);
    if (site) fields.siteId = site.id;
    else if (place && !meansNothing(place)) {
      fields.address = this.stored('address', [place, fields.address].filter(Boolean).join(', '), 'site');
    }

    if (reporter && !fields.reporterUid && !meansNothing(reporter))
      this.unsaid.add(this.byKey.get('reporter')?.heading);
    // "Without lost time" is more than the incident can say before its person is classed.
    const unclassedBy = category === ACCIDENT ? this.byKey.get('category')?.heading : undefined;
    if (unclassedBy) this.unsaid.add(unclassedBy);

    const countsNobody = (this.values.get('injury.injured') ?? this.values.get('injury.victims')) === 0;
    if (category === ACCIDENT && !fields.nearMiss && !countsNobody) fields.anyoneHurt ??= 'yes';
    const people = this.people(accidentClass, fields.anyoneHurt === 'yes');
    if (people.length > 0) fields.anyoneHurt ??= 'yes';
    else if (countsNobody) fields.anyoneHurt ??= 'no';
    if (this.values.get('injury.dead')) fields.severity ??= 'fatal';
    const assumed = ['status', 'category', 'createdAt'].filter((key) => !this.given.has(key));
    if (voidReason) assumed.push('status');
    if (this.byKey.has('title') && !this.given.has('title')) assumed.push('ownTitle');
    const date = this.values.get('occurredAt');
    if (!this.given.has('time') && isDated(date) && !date.time) assumed.push('time');
    if (this.findings.some(({ fault }) => fault.code === 'import_no_title')) assumed.push('title');
    if (!this.given.has('category') && !this.given.has('nearMiss')) assumed.push('nearMiss');
    if (!this.given.has('injury.injured') && !this.given.has('injury.victims')) assumed.push('people');
    const incident = fields as IncidentFields;
    this.addAnswers(incident, people);
    return {
      incident,
      people,
      assumed,
      readWhole: this.columns.flatMap(({ target, heading }) =>
        heading && this.given.has(target.key) && !this.unsaid.has(heading) ? heading : [],
      ),
      unclassedBy,
      siteName: site?.name,
      place: place && !meansNothing(place) ? place : undefined,
    };
  }
}
