import { Refusal } from '@incident/core/problems';
import type { IncidentStatus } from '@incident/core/records/incident';
import { photoLimits } from '@incident/core/records/values';
import {
  formOf,
  hasWork,
  siteIdOf,
  withClock,
  withValues,
  type ReportForm,
} from '@incident/core/report/input';
import { editOf } from '@incident/core/report/submit';
import { coalesce } from '@incident/core/device/turns';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { takePendingPhotos } from '../device/photos';
import { keep, keptNames, keptSettled, readKept, reloadKept, useKept, useKeptStore } from './kept';
import { dropFile } from './media';
import { keepPhotos, photosSettled } from './photos';
import { currentRecords, save, useRecords } from './records';
import { currentWorkspace, followWorkspace } from './sessionState';
import { discardTyped } from './typing';
import type { Workspace } from './workspace';

/** `ended`: saved or discarded. It stays in memory only for the screen that is on its way out. */
type HeldForm = ReportForm & { ended?: boolean };

interface ReportForms {
  /** The forms whose screen is open, by incident id. Those with work in them are in the kept store too. */
  forms: Record<string, HeldForm>;
  /** The unfinished forms of an earlier run are known. */
  loaded: boolean;
}

const FORM = 'reportForm/';
const LAST_SITE = 'lastSite';
const empty: ReportForms = { forms: {}, loaded: false };

export const useReportForms = create<ReportForms>(() => empty);
/** What the text in the form's date, time and number fields is kept under. */
export const reportScope = (id: string) => FORM + id;
export const useLastSiteId = () => useKept<string>(LAST_SITE)[0];

const keptForms = () => keptNames(FORM).map((name) => readKept<ReportForm>(name)!);
const held = (id: string): HeldForm | undefined => useReportForms.getState().forms[id] ?? readKept(FORM + id);
const hold = (form: HeldForm) =>
  useReportForms.setState(({ forms }) => ({ forms: { ...forms, [form.incidentId]: form } }));
const isWorthStoring = (form: HeldForm) => !form.ended && (hasWork(form) || !!form.picking);

/** A kill between saving and clearing up, or another tab, may leave a form whose work is already saved. */
function isUnfinished(form: HeldForm): boolean {
  if (form.ended || !hasWork(form)) return false;
  const incident = currentRecords().get('incident', form.incidentId);
  if (!form.original) return !incident;
  return !!incident && hasWork({ ...form, original: formOf(incident).values });
}

export function unfinishedForm(id: string | undefined): ReportForm | undefined {
  const form = id === undefined ? undefined : held(id);
  return form && isUnfinished(form) ? form : undefined;
}

export const unfinishedForms = (): ReportForm[] => keptForms().filter(isUnfinished);

export function useUnfinishedForms(): ReportForm[] {
  useRecords('incident');
  return useKeptStore(useShallow(unfinishedForms));
}

/** The form as its screen shows it. Its end changes nothing there, and so draws nothing. */
export function useOpenForm(first: ReportForm): ReportForm {
  return useReportForms(
    useShallow(({ forms }) => {
      const { ended, ...form }: HeldForm = forms[first.incidentId] ?? first;
      return form;
    }),
  );
}

function update(id: string, step: (form: HeldForm) => HeldForm): Promise<void> {
  const before = held(id);
  if (!before || before.ended) return keptSettled();
  const after = step(withClock(before, Date.now()));
  if (id in useReportForms.getState().forms) hold(after);
  return keep(FORM + id, isWorthStoring(after) ? after : undefined);
}

export const openForm = (form: ReportForm) => hold(unfinishedForm(form.incidentId) ?? form);

/** The forms that another workspace has stored. */
export const reportFormsIn = async (engine: Workspace['engine']): Promise<ReportForm[]> => [
  ...(await engine.listKept<ReportForm>(FORM)).values(),
];

/** Takes over a form from another workspace. Throws a `Refusal` if it could not be stored. */
export async function adoptForm(form: ReportForm): Promise<void> {
  await currentWorkspace().engine.keep(FORM + form.incidentId, form);
  await reloadKept();
}

export function leaveForm(id: string): void {
  // A new form with nothing else in it is not offered again.
  if (!held(id)?.original && !unfinishedForm(id)) discardTyped(reportScope(id));
  useReportForms.setState(({ forms: { [id]: left, ...forms } }) => ({ forms }));
}

/** Does nothing once the form is saved, discarded or left empty. */
export const changeForm = (id: string, step: (form: ReportForm) => ReportForm) => void update(id, step);

export const markPicking = (id: string, picking: boolean) => update(id, (form) => ({ ...form, picking }));

export function addPhoto(id: string, path: string): Promise<void> {
  if (!held(id) || held(id)?.ended) return dropFile(path);
  return update(id, (form) => withValues(form, { photoPaths: [...form.values.photoPaths, path] }));
}

/** A file that the incident itself lists may still have to be sent. */
async function dropUnsaved(id: string, paths: readonly string[]): Promise<void> {
  const saved = currentRecords().get('incident', id)?.photoPaths ?? [];
  for (const path of paths) if (!saved.includes(path)) await dropFile(path);
}

export async function removePhotos(id: string, paths: readonly string[]): Promise<void> {
  await update(id, (form) =>
    withValues(form, { photoPaths: form.values.photoPaths.filter((path) => !paths.includes(path)) }),
  );
  await dropUnsaved(id, paths);
}

function end(id: string): Promise<void> {
  discardTyped(reportScope(id));
  return update(id, (form) => ({ ...form, ended: true }));
}

export async function discardForm(id: string): Promise<void> {
  const photoPaths = held(id)?.values.photoPaths ?? [];
  await end(id);
  await dropUnsaved(id, photoPaths);
}

/** Resolves when the report is durable on the device. On a `Refusal` the form stays as it is. */
export async function submitForm(id: string, status?: IncidentStatus): Promise<void> {
  await photosSettled();
  const form = held(id);
  if (!form || form.ended) return;
  const records = currentRecords();
  if (form.original && !records.get('incident', id)) throw new Refusal('deleted');

  const siteId = siteIdOf(form, records.list('site'), readKept(LAST_SITE));
  await save(editOf(withValues(form, { siteId }), status));

  void end(id);
  if (!form.original && siteId) void keep(LAST_SITE, siteId);
}

/**
 * Gives a form the photos that the picker returned while its screen was gone. Behind the camera Android may
 * end the whole app, or only its screens, so this runs at start and whenever Home is built anew.
 */
export const attachPendingPhotos = coalesce(async () => {
  for (const { incidentId: id, picking, values } of keptForms()) {
    if (!picking) continue;
    const room = photoLimits.count - values.photoPaths.length;
    await keepPhotos(await takePendingPhotos(), room, (path) => addPhoto(id, path));
    await markPicking(id, false);
  }
});

async function restore({ engine }: Workspace): Promise<void> {
  await keptSettled();
  if (currentWorkspace().engine !== engine) return;
  const forms = keptForms();
  useReportForms.setState({ loaded: true });

  await attachPendingPhotos();
  for (const { incidentId: id, original } of forms) {
    // After signing in again, the incident of an edit is still on its way.
    const isAwaited = original && !currentRecords().get('incident', id);
    if (!isAwaited && !unfinishedForm(id)) await end(id);
  }
}

followWorkspace((workspace) => {
  restore(workspace).catch((error) => {
    console.warn('Could not restore the unfinished reports', error);
    useReportForms.setState({ loaded: true });
  });
  return () => useReportForms.setState(empty, true);
});
