import type { Incident } from '@incident/core/records/incident';
import type { Member } from '@incident/core/records/member';
import type { Organisation } from '@incident/core/records/organisation';
import { hasWork } from '@incident/core/report/input';
import { mediaIdOf } from '@incident/core/device/entry';
import { takeTurns } from '@incident/core/time/turns';
import { compareCodes } from '@incident/core/text/order';
import { openStorage } from '../device/storage';
import { adoptReport, savedAs, unfinishedReportsIn } from './unfinishedReports';
import { currentWorkspace } from './sessionState';
import { sessionValues } from './signIns';
import { syncNow } from './sync';
import { closeWorkspace, openWorkspace, scopeOf, type Workspace } from './workspace';

// A report that is written after a sign-in has ended belongs to no account. It is held in a workspace that has no
// server and no records, until a member who signs in says that it is theirs.

const NOBODY = '00000000-0000-4000-8000-000000000000';
const record = { id: NOBODY, orgId: NOBODY, version: 1, name: '' };
const account = {
  member: { ...record, uid: NOBODY, active: true, role: 'reporter' } satisfies Member,
  organisation: {
    ...record,
    industry: 'general',
    timeZone: 'UTC',
    country: 'NL',
    departments: [],
    createdAt: new Date(0).toISOString(),
  } satisfies Organisation,
};
const storage = openStorage(scopeOf('', account));
const DECLINED = 'declinedReports';

export async function openUnsignedWorkspace(): Promise<Workspace> {
  const workspace = await openWorkspace(account, { serverUrl: '' }, () => undefined);
  workspace.scheduler.stop();
  return workspace;
}

/** Enough for its writer to know it by, and nothing that they typed. */
export interface UnsignedReport extends Pick<Incident, 'id' | 'category' | 'occurredAt' | 'photoPaths'> {
  /** False for a report that was left unfinished, or saved as a draft. */
  isReported: boolean;
}

const inTurn = takeTurns();

const withUnsigned = <Result>(task: (workspace: Workspace) => Promise<Result>) =>
  inTurn(async () => {
    const workspace = await openUnsignedWorkspace();
    return task(workspace).finally(() => closeWorkspace(workspace));
  });

async function reportsIn({ engine }: Workspace): Promise<UnsignedReport[]> {
  const unfinished = (await unfinishedReportsIn(engine))
    .filter((unfinished) => hasWork(unfinished) && !savedAs(engine.records, unfinished.incidentId))
    .map(({ incidentId, values }) => ({ ...values, id: incidentId, status: 'draft' }));
  const unsafeSituations = engine.records
    .list('observation')
    .map((saved) => ({ ...saved, category: undefined, occurredAt: saved.createdAt, status: 'reported' }));
  return [...engine.records.list('incident'), ...unsafeSituations, ...unfinished]
    .map(({ id, category, occurredAt, photoPaths, status }) => ({
      ...{ id, category, occurredAt, photoPaths },
      isReported: status !== 'draft',
    }))
    .sort((a, b) => compareCodes(a.occurredAt, b.occurredAt));
}

const readDeclined = async () => JSON.parse((await sessionValues.get(DECLINED)) ?? '[]') as string[];

/** Those that the signed-in member has not yet been asked about. */
export async function listUnsignedReports(): Promise<UnsignedReport[]> {
  if (!(await storage.keys('')).length) return [];
  const declined = await readDeclined();
  return (await withUnsigned(reportsIn)).filter(({ id }) => !declined.includes(id));
}

/** They stay, and are offered again at the next sign-in. */
export async function declineReports(ids: readonly string[]): Promise<void> {
  await sessionValues.write([[DECLINED, JSON.stringify([...(await readDeclined()), ...ids])]]);
}

export const offerReportsAgain = () => sessionValues.write([[DECLINED, null]]);

/** Moves it to the signed-in member. It leaves its old place last, so a kill loses nothing. */
export async function claimReport(id: string): Promise<void> {
  const mine = currentWorkspace();
  await withUnsigned(async (unsigned) => {
    // Another tab may have been quicker.
    const report = (await reportsIn(unsigned)).find((one) => one.id === id);
    if (!report) return;
    const files = report.photoPaths.map(mediaIdOf);
    for (const file of files) {
      const uri = await unsigned.ownFiles.uri(file);
      if (uri) await mine.ownFiles.copyFrom(file, uri);
    }
    const entries = unsigned.engine.status.current.unsynced.get(id)?.entries;
    const unfinished = (await unfinishedReportsIn(unsigned.engine)).find(
      ({ incidentId }) => incidentId === id,
    );
    if (entries) await mine.engine.adopt(entries);
    else if (unfinished) await adoptReport(unfinished);

    const keys = [...(await storage.read(''))].filter((stored) => stored.join().includes(id));
    await storage.write(keys.map(([key]) => [key, null]));
    for (const file of files) await unsigned.ownFiles.remove(file);
  });
  void syncNow();
}
