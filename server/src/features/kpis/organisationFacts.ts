import type { WholeFile } from '@incident/core/forms/caseFile';
import type { FormLibrary } from '@incident/core/forms/library';
import { actionCountsFor, countsFor, FactMaker, reachOf } from '@incident/core/kpis/factMaker';
import type { ActionFact, Facts, IncidentFact, ObservationFact } from '@incident/core/kpis/facts';
import { picksOf } from '@incident/core/kpis/questions';
import type { Action } from '@incident/core/records/action';
import type { Hours } from '@incident/core/records/hours';
import type { Incident } from '@incident/core/records/incident';
import type { Site } from '@incident/core/records/site';
import { can, type Viewer } from '@incident/core/rules/permissions';
import { isClearedFor, sensitivities } from '@incident/core/access/sensitivity';
import { dayIn } from '@incident/core/time/calendar';
import { takeTurns } from '@incident/core/time/turns';
import { LRUCache } from 'lru-cache';
import { chunks } from '../../foundation/db/chunks';
import { caseFileParts, readCaseFiles, readFormLibrary } from '../../foundation/records/caseFiles';
import { findRecords, listChildrenOfAll, listRecords, scanRecords } from '../../foundation/records/read';
import type { Services } from '../../foundation/services';
import { textSharer } from '../../foundation/textSharer';
import { giveWay } from '../../foundation/giveWay';

const NONE: never[] = [];

interface Entry extends Pick<Incident, 'status' | 'reporterUid' | 'sharedWith' | 'siteId'> {
  fact: IncidentFact;
  /** The causes that all who see the incident may read: those of the analyses, not those in the form. */
  analysedCauses: readonly string[];
  /** In the order of `fact.actions`. */
  ownerUids: readonly string[];
}

/** What a device makes of it that has neither the form nor the injured people. */
function openFact({ fact, analysedCauses }: Entry): IncidentFact {
  const { id, day, month, siteId, category, severity, nearMiss, closed, actions } = fact;
  const hidden = { rootCauses: analysedCauses, bodyParts: [], injuries: [] };
  return { id, day, month, siteId, category, severity, nearMiss, closed, actions, ...hidden };
}

const isClearedForAll = (viewer: Viewer) => sensitivities.every((level) => isClearedFor(viewer, level));

/** One organisation's facts, kept in memory and caught up from the store in slices. */
export class OrganisationFacts {
  private readonly entries = new Map<string, Entry>();
  private readonly observations = new Map<string, ObservationFact & { authorUid: string }>();
  private readonly onObservations = new Map<
    string,
    { observationId: string; ownerUid: string; fact: ActionFact }
  >();
  private readonly share = textSharer();
  private readonly picks = new LRUCache<string, NonNullable<IncidentFact['picks']>>({ max: 2000 });
  private hours: Hours[] = [];
  private sites: Site[] = [];
  private maker?: FactMaker;
  private allFacts?: Facts;
  /** All that the facts depend on besides their own records. When it changes they are made anew. */
  private context = '';
  private read = { epoch: '', seq: 0 };
  private readonly inTurn = takeTurns();

  constructor(
    private readonly services: Services,
    private readonly orgId: string,
  ) {}

  /** The number of records that it keeps a fact of. */
  get size(): number {
    return this.entries.size + this.observations.size;
  }

  /** Holds every write that was committed before the call. */
  factsFor(viewer: Viewer): Promise<Facts> {
    return this.inTurn(async () => {
      const maker = await this.catchUp();
      return can(viewer, 'count') && isClearedForAll(viewer)
        ? (this.allFacts ??= this.gather(maker, viewer))
        : this.gather(maker, viewer);
    });
  }

  private todayIn({ settings }: FormLibrary) {
    return dayIn(settings.timeZone, this.services.now());
  }

  private async catchUp(): Promise<FactMaker> {
    const {
      services: { db },
      orgId,
    } = this;
    const head = await db
      .selectFrom('organisations')
      .select(['epoch', 'seq'])
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow();
    const unchanged = head.epoch === this.read.epoch && head.seq === this.read.seq;
    if (unchanged && this.maker && this.maker.today === this.todayIn(this.maker.library)) return this.maker;

    const library = await readFormLibrary(db, orgId);
    const today = this.todayIn(library);
    this.sites = await listRecords(db, orgId, 'site');
    this.hours = await listRecords(db, orgId, 'hours');
    this.allFacts = undefined;
    const seveso = this.sites.flatMap((site) => (site.seveso ? `${site.id} ${site.seveso}` : [])).sort();
    const context = JSON.stringify([head.epoch, today, library.settings, library.versions.length, seveso]);
    if (!this.maker || context !== this.context) {
      this.maker = new FactMaker(library, today);
      this.context = context;
      this.read = { epoch: head.epoch, seq: 0 };
      this.entries.clear();
      this.observations.clear();
      this.onObservations.clear();
    }
    await this.readChanges(this.maker, this.read.seq);
    this.read = head;
    return this.maker;
  }

  private async readChanges(maker: FactMaker, since: number): Promise<void> {
    const {
      services: { db },
      orgId,
    } = this;
    const enter = async (incidents: readonly Incident[]) => {
      for (const file of await readCaseFiles(db, orgId, incidents, this.sites)) this.enter(maker, file);
      await giveWay();
    };
    for await (const { records, deletedIds } of scanRecords(db, orgId, 'incident', since)) {
      for (const id of deletedIds) this.entries.delete(id);
      for (const part of chunks(records)) await enter(part);
    }
    for (const ids of chunks(since > 0 ? await this.parentsOfChanged(since) : [])) {
      await enter(await findRecords(db, orgId, 'incident', ids));
    }
    for await (const { records, deletedIds } of scanRecords(db, orgId, 'observation', since)) {
      for (const id of deletedIds) this.observations.delete(id);
      for (const record of records) {
        this.observations.set(
          record.id,
          Object.assign(maker.observation(record), { authorUid: record.authorUid }),
        );
      }
    }
    const enterActions = (actions: readonly Action[]) => {
      for (const action of actions) {
        const { id, observationId, ownerUid } = action;
        if (observationId)
          this.onObservations.set(id, { observationId, ownerUid, fact: maker.action(action) });
      }
    };
    if (since === 0) {
      // Nearly all actions are on incidents, and have been read with those.
      for (const ids of chunks([...this.observations.keys()])) {
        enterActions(await listChildrenOfAll(db, orgId, 'action', ids));
        await giveWay();
      }
      return;
    }
    for await (const { records, deletedIds } of scanRecords(db, orgId, 'action', since)) {
      for (const id of deletedIds) this.onObservations.delete(id);
      enterActions(records);
    }
  }

  /** A deleted record keeps its row and its parent, so it is found too. */
  private async parentsOfChanged(since: number): Promise<string[]> {
    const rows = await this.services.db
      .selectFrom('records')
      .select('parent_id')
      .where('org_id', '=', this.orgId)
      .where('entity', 'in', caseFileParts)
      .where('seq', '>', since)
      .execute();
    return [...new Set(rows.flatMap((row) => row.parent_id ?? []))];
  }

  private enter(maker: FactMaker, file: WholeFile): void {
    const { id, status, reporterUid, sharedWith, siteId } = file.incident;
    if (file.incident.voidReason) return void this.entries.delete(id);
    // Changed in place: copies made by spreading each get a shape of their own, and are several times slower to read.
    const fact = maker.incident(file);
    fact.picks = this.sharedPicks(fact.answers && picksOf(fact.answers));
    fact.answers = undefined;
    const { share } = this;
    [fact.day, fact.month, fact.siteId] = [share(fact.day), share(fact.month), siteId && share(siteId)];
    for (const action of fact.actions) action.siteId = fact.siteId;
    this.entries.set(id, {
      status,
      reporterUid: share(reporterUid),
      sharedWith: sharedWith.length > 0 ? sharedWith : NONE,
      siteId: fact.siteId,
      fact,
      analysedCauses: maker.rootCauses([], file.analyses),
      ownerUids: file.actions.length > 0 ? file.actions.map(({ ownerUid }) => share(ownerUid)) : NONE,
    });
  }

  /** Most incidents have the same few answers. */
  private sharedPicks(picks: IncidentFact['picks']): IncidentFact['picks'] {
    if (!picks) return undefined;
    const key = JSON.stringify([...picks]);
    const held = this.picks.get(key);
    if (!held) this.picks.set(key, picks);
    return held ?? picks;
  }

  private gather({ today, library }: FactMaker, viewer: Viewer): Facts {
    const isCleared = isClearedForAll(viewer);
    const incidents: IncidentFact[] = [];
    const actions: ActionFact[] = [];
    for (const entry of this.entries.values()) {
      if (countsFor(viewer, entry)) {
        incidents.push(isCleared ? entry.fact : openFact(entry));
        actions.push(...entry.fact.actions);
      } else if (entry.ownerUids.includes(viewer.uid)) {
        const siteId = can(viewer, 'see', entry) ? entry.siteId : undefined;
        const owned = entry.fact.actions.filter((_, index) => entry.ownerUids[index] === viewer.uid);
        actions.push(...owned.map((action) => ({ ...action, siteId })));
      }
    }
    for (const { observationId, ownerUid, fact } of this.onObservations.values()) {
      const observation = this.observations.get(observationId);
      const siteId = can(viewer, 'see', observation) ? observation?.siteId : undefined;
      if (actionCountsFor(viewer, ownerUid, observation)) actions.push({ ...fact, siteId });
    }
    const observations = [...this.observations.values()].filter((observation) =>
      can(viewer, 'count', observation),
    );
    return {
      today,
      ...reachOf(viewer),
      library,
      incidents,
      actions,
      observations,
      sites: this.sites,
      hours: isCleared ? this.hours : [],
    };
  }
}
