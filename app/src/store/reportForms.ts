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
} from '@incident/core/report/form';
import { editOf } from '@incident/core/report/submit';
import { coalesce } from '@incident/core/sync/device/turns';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { takePendingPhotos } from '../device/photos';
import { dropFile } from './media';
import { keepPhotos, photosSettled } from './photos';
import { currentRecords, save, useRecords } from './records';
import { currentWorkspace, followWorkspace } from './sessionState';
import type { Workspace } from './workspace';

/** `ended`: saved or discarded. It stays in memory only for the screen that is on its way out. */
type HeldForm = ReportForm & { ended?: boolean };

interface ReportForms {
  /** The open form and the unfinished ones, by incident id. */
  forms: Record<string, HeldForm>;
  loaded: boolean;
  lastSiteId?: string;
  /** The last attempt to store a form failed. */
  notKept: boolean;
}

const FORM = 'reportForm/';
const LAST_SITE = 'lastSite';
const empty: ReportForms = { forms: {}, loaded: false, notKept: false };

export const useReportForms = create<ReportForms>(() => empty);

const held = (id: string): HeldForm | undefined => useReportForms.getState().forms[id];
const hold = (form: HeldForm) =>
  useReportForms.setState(({ forms }) => ({ forms: { ...forms, [form.incidentId]: form } }));
const isWorthStoring = (form: HeldForm | undefined) =>
  !!form && !form.ended && (hasWork(form) || !!form.picking);

/** A kill between saving and clearing up, or another tab, may leave a form whose work is already saved. */
function isUnfinished(form: HeldForm): boolean {
  if (form.ended || !hasWork(form)) return false;
  const incident = currentRecords().get('incident', form.incidentId);
  return !incident || (!!form.original && hasWork({ ...form, original: formOf(incident).values }));
}

export function unfinishedForm(id: string | undefined): ReportForm | undefined {
  const form = id === undefined ? undefined : held(id);
  return form && isUnfinished(form) ? form : undefined;
}

export function useUnfinishedForms(): ReportForm[] {
  useRecords('incident');
  return useReportForms(useShallow(({ forms }) => Object.values(forms).filter(isUnfinished)));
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

let writing: Promise<void> = Promise.resolve();
const toWrite = new Map<string, { engine: Workspace['engine']; form: ReportForm | undefined }>();

/**
 * Stores at once, with no timer for a kill to beat. Keystrokes that come during a write share the next one,
 * and the last state always wins, so a slow write cannot bring a saved form back.
 */
function store(form: HeldForm): Promise<void> {
  const id = form.incidentId;
  const isQueued = toWrite.has(id);
  toWrite.set(id, { engine: currentWorkspace().engine, form: isWorthStoring(form) ? form : undefined });
  if (isQueued) return writing;
  return (writing = writing.then(async () => {
    const next = toWrite.get(id);
    toWrite.delete(id);
    try {
      await next?.engine.keep(FORM + id, next.form);
      if (useReportForms.getState().notKept) useReportForms.setState({ notKept: false });
    } catch (error) {
      if (error instanceof Refusal && error.problem.code === 'storage_full')
        useReportForms.setState({ notKept: true });
    }
  }));
}

function update(id: string, step: (form: HeldForm) => HeldForm): Promise<void> {
  const before = held(id);
  if (!before || before.ended) return writing;
  const after = step(withClock(before, Date.now()));
  hold(after);
  return isWorthStoring(before) || isWorthStoring(after) ? store(after) : writing;
}

export const openForm = (form: ReportForm) => hold(unfinishedForm(form.incidentId) ?? form);

export function leaveForm(id: string): void {
  if (unfinishedForm(id) || (held(id)?.picking && !held(id)?.ended)) return;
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

const end = (id: string) => update(id, (form) => ({ ...form, ended: true }));

export async function discardForm(id: string): Promise<void> {
  await end(id);
  await dropUnsaved(id, held(id)?.values.photoPaths ?? []);
}

/** Resolves when the report is durable on the device. On a `Refusal` the form stays as it is. */
export async function submitForm(id: string, status?: IncidentStatus): Promise<void> {
  await photosSettled();
  const form = held(id);
  if (!form || form.ended) return;
  const records = currentRecords();
  if (form.original && !records.get('incident', id)) throw new Refusal('deleted');

  const { lastSiteId } = useReportForms.getState();
  const siteId = siteIdOf(form, records.list('site'), lastSiteId);
  await save(editOf(withValues(form, { siteId }), status));

  void end(id);
  if (form.original || !siteId || siteId === lastSiteId) return;
  useReportForms.setState({ lastSiteId: siteId });
  currentWorkspace()
    .engine.keep(LAST_SITE, siteId)
    .catch((error) => console.warn('Could not remember the site', error));
}

/**
 * Gives a form the photos that the picker returned while its screen was gone. Behind the camera Android may
 * end the whole app, or only its screens, so this runs at start and whenever Home is built anew.
 */
export const attachPendingPhotos = coalesce(async () => {
  for (const { incidentId: id, picking, values } of Object.values(useReportForms.getState().forms)) {
    if (!picking) continue;
    const room = photoLimits.count - values.photoPaths.length;
    await keepPhotos(await takePendingPhotos(), room, (path) => addPhoto(id, path));
    await markPicking(id, false);
  }
});

async function restore({ engine }: Workspace): Promise<void> {
  const [stored, lastSiteId] = await Promise.all([
    engine.listKept<ReportForm>(FORM),
    engine.readKept<string>(LAST_SITE),
  ]);
  if (currentWorkspace().engine !== engine) return;
  const forms = [...stored.values()];
  const byId = Object.fromEntries(forms.map((form) => [form.incidentId, form]));
  useReportForms.setState((state) => ({ forms: { ...byId, ...state.forms }, lastSiteId, loaded: true }));

  await attachPendingPhotos();
  for (const { incidentId } of forms) if (!unfinishedForm(incidentId)) await end(incidentId);
}

followWorkspace((workspace) => {
  restore(workspace).catch((error) => {
    console.warn('Could not restore the unfinished reports', error);
    useReportForms.setState({ loaded: true });
  });
  return () => useReportForms.setState(empty, true);
});
