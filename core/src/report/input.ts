import { dequal } from 'dequal';
import type { GeoContext } from '../geo/context';
import { metresBetween, siteAt, tellsSite, type Fix } from '../geo/distance';
import type { Incident } from '../records/incident';
import type { Site } from '../records/site';
import { HOUR, MINUTE } from '../time/calendar';
import { lookedUpFields, positionIn } from './place';

export const reportFields = [
  'title',
  'description',
  'category',
  'nearMiss',
  'anyoneHurt',
  'occurredAt',
  'siteId',
  'lat',
  'lng',
  'accuracyM',
  'locationOff',
  'address',
  'addressSource',
  'weather',
] as const;

export const reportKinds = ['incident', 'nearMiss', 'unsafeSituation'] as const;
export type ReportKind = (typeof reportKinds)[number];

export type ReportValues = Pick<Incident, (typeof reportFields)[number] | 'photoPaths'>;

/** A report that is being written. Plain data, so that it can be stored after every keystroke. */
export interface ReportInput {
  /** Fixed from the start, so that saving twice can only ever make one incident. */
  incidentId: string;
  values: ReportValues;
  /** It is saved as an observation, under the same id. What only an incident has stays behind. */
  unsafeSituation?: boolean;
  /** When the writing began, on the device's clock. */
  begunAt?: number;
  /** For an edit: the incident as the editor saw it. Only what differs from this is saved. */
  original?: ReportValues;
  /** Its version then, so that an edit that others made while the report lay open counts as a conflict. */
  base?: number;
  /** `now` and `ago` are readings of the device's clock, which the server corrects. */
  time: 'now' | 'ago' | 'picked';
  /** Where the device was, and when. It is the incident's position only if the two belong together. */
  fix?: Fix & { at: number };
  happenedHere?: boolean;
  siteChosen?: boolean;
  /** The camera or the photo library is open on top of this report. */
  picking?: boolean;
}

/** Within this, a sharper fix is still the same address. */
const SAME_SPOT_M = 50;
const ROUGH_FIX_M = 200;
/** After this, a report's "now" is no longer now, and its position may be of another place. */
const STILL_NOW_MS = 10 * MINUTE;
/** Weather is known by the hour. */
const SAME_WEATHER_MS = 10 * MINUTE;

export function blankReport(incidentId: string, now: number): ReportInput {
  const occurredAt = new Date(now).toISOString();
  return {
    incidentId,
    time: 'now',
    begunAt: now,
    values: { title: '', description: '', nearMiss: false, occurredAt, photoPaths: [] },
  };
}

export function reportOf(incident: Incident): ReportInput {
  const entries = [...reportFields, 'photoPaths' as const].map((field) => [field, incident[field]]);
  const values = Object.fromEntries(entries) as ReportValues;
  const position = positionIn(incident);
  return {
    incidentId: incident.id,
    values,
    original: values,
    base: incident.version,
    time: 'picked',
    siteChosen: true,
    ...(position && {
      fix: { ...position, accuracyM: incident.accuracyM, at: Date.parse(incident.occurredAt) },
      happenedHere: true,
    }),
  };
}

export const kindOf = ({ unsafeSituation, values }: ReportInput): ReportKind =>
  unsafeSituation ? 'unsafeSituation' : values.nearMiss ? 'nearMiss' : 'incident';

export function withKind(report: ReportInput, kind: ReportKind): ReportInput {
  const changed = withValues(report, { nearMiss: kind === 'nearMiss' });
  return placed({ ...changed, unsafeSituation: kind === 'unsafeSituation' });
}

/** What the user put in, as opposed to what filled itself in. */
function entered({ title, description, photoPaths, address, addressSource, weather }: ReportValues) {
  return [
    title.trim(),
    description.trim(),
    photoPaths,
    addressSource === 'manual' ? address : undefined,
    weather?.source === 'manual' ? weather : undefined,
  ];
}

/** Whether closing the report would lose work. A tap on a category alone is not worth a question. */
export function hasWork({ values, original, incidentId }: ReportInput): boolean {
  if (!original) return !dequal(entered(values), entered(blankReport(incidentId, 0).values));
  const chosen = ['category', 'nearMiss', 'anyoneHurt', 'occurredAt', 'siteId', 'lat', 'lng'] as const;
  return (
    !dequal(entered(values), entered(original)) || chosen.some((field) => values[field] !== original[field])
  );
}

export function isStillNow({ time, values }: ReportInput, now: number): boolean {
  return time === 'now' && now - Date.parse(values.occurredAt) < STILL_NOW_MS;
}

/** An empty report that went into a pocket, and must not lend its time and place to the next report. */
export function hasLainIdle(report: ReportInput, now: number): boolean {
  return report.time === 'now' && !isStillNow(report, now) && !hasWork(report) && !report.picking;
}

export function withValues(report: ReportInput, values: Partial<ReportValues>): ReportInput {
  return { ...report, values: { ...report.values, ...values } };
}

/** "Now" is when the writing began, not when a report that then lay idle was opened. */
export function withClock(report: ReportInput, now: number): ReportInput {
  if (hasWork(report)) return report;
  const begun = { ...report, begunAt: now };
  return report.time === 'now' ? withTime(begun, now, 'now') : begun;
}

export function withTime(report: ReportInput, instant: number, time: ReportInput['time']): ReportInput {
  const { occurredAt, weather } = report.values;
  const outdated = weather?.source === 'auto' && Math.abs(instant - Date.parse(occurredAt)) > SAME_WEATHER_MS;
  const values = { occurredAt: new Date(instant).toISOString(), ...(outdated && { weather: undefined }) };
  return placed({ ...withValues(report, values), time });
}

export function withFix(report: ReportInput, fix: Fix, now: number): ReportInput {
  // A sharper fix that comes this late may be of wherever the writer has gone since.
  const isTooLate = report.fix && now - report.fix.at > STILL_NOW_MS && hasWork(report);
  return isTooLate ? report : placed({ ...report, fix: { ...fix, at: now } });
}

/** From a mast or a network address, not from satellites. */
export const isRough = ({ accuracyM = 0 }: Partial<Fix>) => accuracyM > ROUGH_FIX_M;

/** A street address for a rough fix would claim more than is known. */
export function withLookup(report: ReportInput, context: GeoContext): ReportInput {
  const found = lookedUpFields(report.values, context);
  return withValues(
    report,
    found.address && isRough(report.values) ? { ...found, addressSource: 'approximate' } : found,
  );
}

export function withLocationOff(report: ReportInput): ReportInput {
  return report.fix ? report : withValues(report, { locationOff: true });
}

export function withHappenedHere(report: ReportInput, happenedHere: boolean): ReportInput {
  return placed({ ...report, happenedHere });
}

/** An emptied address is open to the lookup again. */
export function withTypedAddress(report: ReportInput, address: string): ReportInput {
  return withValues(report, address ? { address, addressSource: 'manual' } : noAddress);
}

/** True when the device's position is known, but from more than an hour after the incident. */
export function isDatedBack({ fix, values, unsafeSituation }: ReportInput): boolean {
  // The extra minutes keep "1 hour ago" on the near side.
  return !!fix && !unsafeSituation && fix.at - Date.parse(values.occurredAt) > HOUR + 2 * MINUTE;
}

/** True when the position was found so long after the writing began that the writer may have moved on. */
export function isFoundLate({ fix, begunAt, time, values }: ReportInput): boolean {
  // Release 0.1.0 stored no `begunAt`, but its "now" says the same.
  const begun = begunAt ?? (time === 'now' ? Date.parse(values.occurredAt) : Infinity);
  return !!fix && fix.at - begun > STILL_NOW_MS;
}

const noAddress = { address: undefined, addressSource: undefined };

/** Gives the report the fix if that is where it happened, and drops what was looked up for another spot. */
function placed(report: ReportInput): ReportInput {
  const { fix, values } = report;
  const position = (report.happenedHere ?? !(isDatedBack(report) || isFoundLate(report))) ? fix : undefined;
  const before = positionIn(values);
  const moved = before && (!position || metresBetween(before, position) > SAME_SPOT_M);
  const isLookedUp = values.addressSource === 'auto' || values.addressSource === 'approximate';
  return withValues(report, {
    lat: position?.lat,
    lng: position?.lng,
    accuracyM: position?.accuracyM,
    ...(position && { locationOff: undefined }),
    ...(moved && isLookedUp && noAddress),
    ...(moved && values.weather?.source === 'auto' && { weather: undefined }),
  });
}

/** The site that the user chose; else the one they stand on; else the last used, unless it is elsewhere. */
export function siteIdOf(
  report: ReportInput,
  sites: readonly Site[],
  lastUsedId?: string,
): string | undefined {
  if (report.siteChosen) return report.values.siteId;
  const inUse = sites.filter((site) => !site.archived);
  const position = tellsSite(report.values) ? positionIn(report.values) : undefined;
  const here = position && siteAt(position, inUse);
  if (here) return here.id;
  const lastUsed = inUse.find((site) => site.id === lastUsedId);
  return position && lastUsed && positionIn(lastUsed) ? undefined : lastUsed?.id;
}
