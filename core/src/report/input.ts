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
export interface ReportForm {
  /** Fixed from the start, so that saving twice can only ever make one incident. */
  incidentId: string;
  values: ReportValues;
  /** For an edit: the incident as the editor saw it. Only what differs from this is saved. */
  original?: ReportValues;
  /** Its version then, so that an edit that others made while the form lay open counts as a conflict. */
  base?: number;
  /** `now` and `ago` are readings of the device's clock, which the server corrects. */
  time: 'now' | 'ago' | 'picked';
  /** Where the device was, and when. It is the incident's position only if the two belong together. */
  fix?: Position & { at: number; accuracyM?: number };
  happenedHere?: boolean;
  siteChosen?: boolean;
  /** The camera or the photo library is open on top of this form. */
  picking?: boolean;
}

/** Within this, a sharper fix is still the same address. */
const SAME_SPOT_M = 50;
const ROUGH_FIX_M = 200;
/** After this, a form's "now" is no longer now, and its position may be of another place. */
const STILL_NOW_MS = 10 * MINUTE;
/** Weather is known by the hour. */
const SAME_WEATHER_MS = 10 * MINUTE;

export function blankForm(incidentId: string, now: number): ReportForm {
  const occurredAt = new Date(now).toISOString();
  return {
    incidentId,
    time: 'now',
    values: { title: '', description: '', category: 'safety', nearMiss: false, occurredAt, photoPaths: [] },
  };
}

export function formOf(incident: Incident): ReportForm {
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

/** Whether closing the form would lose work. A tap on a category alone is not worth a question. */
export function hasWork({ values, original, incidentId }: ReportForm): boolean {
  if (!original) return !dequal(entered(values), entered(blankForm(incidentId, 0).values));
  const chosen = ['category', 'nearMiss', 'anyoneHurt', 'occurredAt', 'siteId', 'lat', 'lng'] as const;
  return (
    !dequal(entered(values), entered(original)) || chosen.some((field) => values[field] !== original[field])
  );
}

export function isStillNow({ time, values }: ReportForm, now: number): boolean {
  return time === 'now' && now - Date.parse(values.occurredAt) < STILL_NOW_MS;
}

/** An empty form that went into a pocket, and must not lend its time and place to the next report. */
export function hasLainIdle(form: ReportForm, now: number): boolean {
  return form.time === 'now' && !isStillNow(form, now) && !hasWork(form) && !form.picking;
}

export function withValues(form: ReportForm, values: Partial<ReportValues>): ReportForm {
  return { ...form, values: { ...form.values, ...values } };
}

/** "Now" is when the writing began, not when a form that then lay idle was opened. */
export function withClock(form: ReportForm, now: number): ReportForm {
  return form.time === 'now' && !hasWork(form) ? withTime(form, now, 'now') : form;
}

export function withTime(form: ReportForm, instant: number, time: ReportForm['time']): ReportForm {
  const { occurredAt, weather } = form.values;
  const outdated = weather?.source === 'auto' && Math.abs(instant - Date.parse(occurredAt)) > SAME_WEATHER_MS;
  const values = { occurredAt: new Date(instant).toISOString(), ...(outdated && { weather: undefined }) };
  return placed({ ...withValues(form, values), time });
}

export function withFix(
  form: ReportForm,
  position: Position & { accuracyM?: number },
  now: number,
): ReportForm {
  return placed({ ...withValues(form, { locationOff: undefined }), fix: { ...position, at: now } });
}

/** A street address for a fix from a mast or a network address would claim more than is known. */
export function withLookup(form: ReportForm, context: GeoContext): ReportForm {
  const found = lookedUpFields(form.values, context);
  const isRough = found.address && (form.fix?.accuracyM ?? 0) > ROUGH_FIX_M;
  return withValues(form, isRough ? { ...found, addressSource: 'approximate' } : found);
}

export function withLocationOff(form: ReportForm): ReportForm {
  return form.fix ? form : withValues(form, { locationOff: true });
}

export function withHappenedHere(form: ReportForm, happenedHere: boolean): ReportForm {
  return placed({ ...form, happenedHere });
}

/** An emptied address is open to the lookup again. */
export function withTypedAddress(form: ReportForm, address: string): ReportForm {
  return withValues(form, address ? { address, addressSource: 'manual' } : noAddress);
}

/** True when the device's position is known, but from more than an hour after the incident. */
export function isDatedBack({ fix, values }: ReportForm): boolean {
  // The extra minutes keep "1 hour ago" on the near side.
  return fix !== undefined && fix.at - Date.parse(values.occurredAt) > HOUR + 2 * MINUTE;
}

const noAddress = { address: undefined, addressSource: undefined };

/** Gives the report the fix if that is where it happened, and drops what was looked up for another spot. */
function placed(form: ReportForm): ReportForm {
  const { fix, values } = form;
  const position = (form.happenedHere ?? !isDatedBack(form)) ? fix : undefined;
  const before = positionIn(values);
  const moved = before && (!position || metresBetween(before, position) > SAME_SPOT_M);
  const isLookedUp = values.addressSource === 'auto' || values.addressSource === 'approximate';
  return withValues(form, {
    lat: position?.lat,
    lng: position?.lng,
    ...(moved && isLookedUp && noAddress),
    ...(moved && values.weather?.source === 'auto' && { weather: undefined }),
  });
}

/** The site that the user chose; else the one they stand on; else the last used, unless it is elsewhere. */
export function siteIdOf(form: ReportForm, sites: readonly Site[], lastUsedId?: string): string | undefined {
  if (form.siteChosen) return form.values.siteId;
  const inUse = sites.filter((site) => !site.archived);
  const position = positionIn(form.values);
  const here = position && siteAt(position, inUse);
  if (here) return here.id;
  const lastUsed = inUse.find((site) => site.id === lastUsedId);
  return position && lastUsed && positionIn(lastUsed) ? undefined : lastUsed?.id;
}
