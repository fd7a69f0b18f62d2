import { dequal } from 'dequal';
import type { GeoContext } from '../geo/context';
import { metresBetween, siteAt, type Position } from '../geo/distance';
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
  'locationOff',
  'address',
  'addressSource',
  'weather',
] as const;

export type ReportValues = Pick<Incident, (typeof reportFields)[number] | 'photoPaths'>;

/** A report that is being written. Plain data, so that it can be stored after every keystroke. */
export interface ReportInput {
  /** Fixed from the start, so that saving twice can only ever make one incident. */
  incidentId: string;
  values: ReportValues;
  /** For an edit: the incident as the editor saw it. Only what differs from this is saved. */
  original?: ReportValues;
  /** Its version then, so that an edit that others made while the report lay open counts as a conflict. */
  base?: number;
  /** `now` and `ago` are readings of the device's clock, which the server corrects. */
  time: 'now' | 'ago' | 'picked';
  /** Where the device was, and when. It is the incident's position only if the two belong together. */
  fix?: Position & { at: number; accuracyM?: number };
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
    values: { title: '', description: '', category: 'safety', nearMiss: false, occurredAt, photoPaths: [] },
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
    ...(position && { fix: { ...position, at: Date.parse(incident.occurredAt) }, happenedHere: true }),
  };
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
  return report.time === 'now' && !hasWork(report) ? withTime(report, now, 'now') : report;
}

export function withTime(report: ReportInput, instant: number, time: ReportInput['time']): ReportInput {
  const { occurredAt, weather } = report.values;
  const outdated = weather?.source === 'auto' && Math.abs(instant - Date.parse(occurredAt)) > SAME_WEATHER_MS;
  const values = { occurredAt: new Date(instant).toISOString(), ...(outdated && { weather: undefined }) };
  return placed({ ...withValues(report, values), time });
}

export function withFix(
  report: ReportInput,
  position: Position & { accuracyM?: number },
  now: number,
): ReportInput {
  return placed({ ...withValues(report, { locationOff: undefined }), fix: { ...position, at: now } });
}

/** A street address for a fix from a mast or a network address would claim more than is known. */
export function withLookup(report: ReportInput, context: GeoContext): ReportInput {
  const found = lookedUpFields(report.values, context);
  const isRough = found.address && (report.fix?.accuracyM ?? 0) > ROUGH_FIX_M;
  return withValues(report, isRough ? { ...found, addressSource: 'approximate' } : found);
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
export function isDatedBack({ fix, values }: ReportInput): boolean {
  // The extra minutes keep "1 hour ago" on the near side.
  return fix !== undefined && fix.at - Date.parse(values.occurredAt) > HOUR + 2 * MINUTE;
}

const noAddress = { address: undefined, addressSource: undefined };

/** Gives the report the fix if that is where it happened, and drops what was looked up for another spot. */
function placed(report: ReportInput): ReportInput {
  const { fix, values } = report;
  const position = (report.happenedHere ?? !isDatedBack(report)) ? fix : undefined;
  const before = positionIn(values);
  const moved = before && (!position || metresBetween(before, position) > SAME_SPOT_M);
  const isLookedUp = values.addressSource === 'auto' || values.addressSource === 'approximate';
  return withValues(report, {
    lat: position?.lat,
    lng: position?.lng,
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
  const position = positionIn(report.values);
  const here = position && siteAt(position, inUse);
  if (here) return here.id;
  const lastUsed = inUse.find((site) => site.id === lastUsedId);
  return position && lastUsed && positionIn(lastUsed) ? undefined : lastUsed?.id;
}
