import { Refusal } from '@incident/core/problems';
import type { Records } from '@incident/core/records/entities';
import type { IncidentStatus } from '@incident/core/records/incident';
import {
  reportOf,
  hasWork,
  siteIdOf,
  withClock,
  withValues,
  type ReportInput,
} from '@incident/core/report/input';
import { editOf } from '@incident/core/report/submit';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStoreInFront } from './inFront';
import { keep, keptNames, keptSettled, readKept, reloadKept, useKept, useKeptStore } from './kept';
import { dropFile } from './media';
import { photosSettled, withReplaced } from './photos';
import { currentRecords, save, useRecords } from './records';
import { currentWorkspace, followWorkspace } from './sessionState';
import { discardTyped } from './typing';
import type { Workspace } from './workspace';

/** `ended`: saved or discarded. It stays in memory only for the screen that is on its way out. */
type HeldReport = ReportInput & { ended?: boolean };

interface OpenReports {
  /** The reports whose screen is open, by incident id. Those with work in them are in the kept store too. */
  reports: Record<string, HeldReport>;
  /** The unfinished reports of an earlier run are known. */
  loaded: boolean;
}

const REPORT = 'reportForm/';
const LAST_SITE = 'lastSite';
const empty: OpenReports = { reports: {}, loaded: false };

export const useOpenReports = create<OpenReports>(() => empty);
/** What the text in the report's date, time and number fields is kept under. */
export const reportScope = (id: string) => REPORT + id;
export const useLastSiteId = () => useKept<string>(LAST_SITE)[0];

const keptReports = () => keptNames(REPORT).map((name) => readKept<ReportInput>(name)!);
const held = (id: string): HeldReport | undefined =>
  useOpenReports.getState().reports[id] ?? readKept(REPORT + id);
const hold = (report: HeldReport) =>
  useOpenReports.setState(({ reports }) => ({ reports: { ...reports, [report.incidentId]: report } }));
const isWorthStoring = (report: HeldReport) => !report.ended && (hasWork(report) || !!report.picking);

/** The record that a report became. */
export const savedAs = (records: Records, id: string) =>
  records.get('incident', id) ?? records.get('observation', id);

/** A kill between saving and clearing up, or another tab, may leave a report whose work is already saved. */
function isUnfinished(report: HeldReport): boolean {
  if (report.ended || !hasWork(report)) return false;
  if (!report.original) return !savedAs(currentRecords(), report.incidentId);
  const incident = currentRecords().get('incident', report.incidentId);
  return !!incident && hasWork({ ...report, original: reportOf(incident).values });
}

export function unfinishedReport(id: string | undefined): ReportInput | undefined {
  const report = id === undefined ? undefined : held(id);
  return report && isUnfinished(report) ? report : undefined;
}

export const unfinishedReports = (): ReportInput[] => keptReports().filter(isUnfinished);

/** Behind the form, it is not drawn again at each keystroke. */
export function useUnfinishedReports(): ReportInput[] {
  useRecords('incident');
  useRecords('observation');
  const select = useShallow<void, ReportInput[]>(unfinishedReports);
  return useStoreInFront(useKeptStore.subscribe, select);
}

/** The report as its screen shows it. Its end changes nothing there, and so draws nothing. */
export function useOpenReport(first: ReportInput): ReportInput {
  return useOpenReports(
    useShallow(({ reports }) => {
      const { ended, ...report }: HeldReport = reports[first.incidentId] ?? first;
      return report;
    }),
  );
}

function update(id: string, change: (report: HeldReport) => HeldReport): Promise<void> {
  const before = held(id);
  if (!before || before.ended) return keptSettled();
  const after = change(withClock(before, Date.now()));
  if (id in useOpenReports.getState().reports) hold(after);
  return keep(REPORT + id, isWorthStoring(after) ? after : undefined);
}

export const openReport = (report: ReportInput) => hold(unfinishedReport(report.incidentId) ?? report);

/** The reports that another workspace has stored. */
export const unfinishedReportsIn = async (engine: Workspace['engine']): Promise<ReportInput[]> => [
  ...(await engine.listKept<ReportInput>(REPORT)).values(),
];

/** Takes over a report from another workspace. Throws a `Refusal` if it could not be stored. */
export async function adoptReport(report: ReportInput): Promise<void> {
  await currentWorkspace().engine.keep(REPORT + report.incidentId, report);
  await reloadKept();
}

export function leaveReport(id: string): void {
  // A new report with nothing else in it is not offered again.
  if (!held(id)?.original && !unfinishedReport(id)) discardTyped(reportScope(id));
  useOpenReports.setState(({ reports: { [id]: left, ...reports } }) => ({ reports }));
}

/** Does nothing once the report is saved, discarded or left empty. */
export const changeReport = (id: string, change: (report: ReportInput) => ReportInput) =>
  void update(id, change);

export const markPicking = (id: string, picking: boolean) => update(id, (report) => ({ ...report, picking }));

export function addPhoto(id: string, path: string): Promise<void> {
  if (!held(id) || held(id)?.ended) return dropFile(path);
  return update(id, (report) => withValues(report, { photoPaths: [...report.values.photoPaths, path] }));
}

export const replacePhoto = (id: string, original: string, marked: string) =>
  update(id, (report) =>
    withValues(report, { photoPaths: withReplaced(report.values.photoPaths, original, marked) }),
  );

/** A file that the record itself lists may still have to be sent. */
async function dropUnsaved(id: string, paths: readonly string[]): Promise<void> {
  const saved = savedAs(currentRecords(), id)?.photoPaths ?? [];
  for (const path of paths) if (!saved.includes(path)) await dropFile(path);
}

export async function removePhotos(id: string, paths: readonly string[]): Promise<void> {
  await update(id, (report) =>
    withValues(report, { photoPaths: report.values.photoPaths.filter((path) => !paths.includes(path)) }),
  );
  await dropUnsaved(id, paths);
}

function end(id: string): Promise<void> {
  discardTyped(reportScope(id));
  return update(id, (report) => ({ ...report, ended: true }));
}

export async function discardReport(id: string): Promise<void> {
  const photoPaths = held(id)?.values.photoPaths ?? [];
  await end(id);
  await dropUnsaved(id, photoPaths);
}

/** Resolves when the report is durable on the device. On a `Refusal` the report stays as it is. */
export async function submitReport(id: string, status?: IncidentStatus): Promise<void> {
  await photosSettled();
  const report = held(id);
  if (!report || report.ended) return;
  const records = currentRecords();
  if (report.original && !records.get('incident', id)) throw new Refusal('deleted');

  const siteId = siteIdOf(report, records.list('site'), readKept(LAST_SITE));
  // Until the copy is read only a blank form opens, so its report cannot be in there.
  await save(editOf(withValues(report, { siteId }), status), { isNew: !report.original });

  void end(id);
  if (!report.original && siteId) void keep(LAST_SITE, siteId);
}

async function restore({ engine }: Workspace): Promise<void> {
  await keptSettled();
  if (currentWorkspace().engine !== engine) return;
  const reports = keptReports();
  // Only the whole copy tells which of them were saved.
  await engine.whenRead;
  if (currentWorkspace().engine !== engine) return;
  useOpenReports.setState({ loaded: true });

  for (const { incidentId: id, original, picking } of reports) {
    // After signing in again, the incident of an edit is still on its way.
    const isAwaited = original && !currentRecords().get('incident', id);
    if (!isAwaited && !picking && !unfinishedReport(id)) await end(id);
  }
}

followWorkspace((workspace) => {
  restore(workspace).catch((error) => {
    console.warn('Could not restore the unfinished reports', error);
    useOpenReports.setState({ loaded: true });
  });
  return () => useOpenReports.setState(empty, true);
});
