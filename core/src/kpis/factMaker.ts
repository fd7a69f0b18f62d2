import { CaseAnswers } from '../forms/caseAnswers';
import type { CaseFile } from '../forms/caseFile';
import { lacksInjuredPerson } from '../forms/completeness';
import { ROOT_CAUSE_OPTIONS } from '../forms/content/core';
import { bodyPartOf } from '../forms/content/injury';
import type { InjuryAnswers } from '../forms/injuryAnswers';
import type { FormLibrary } from '../forms/library';
import type { Action } from '../records/action';
import type { Analysis } from '../records/analysis';
import type { Incident } from '../records/incident';
import type { Observation } from '../records/observation';
import { can, scopesOf, type Subject, type Viewer } from '../rules/permissions';
import { isCounted } from '../rules/status';
import { fold } from '../text/fold';
import { spellingsOf } from '../text/languages';
import { DAY, dayIn, type Day } from '../time/calendar';
import {
  WORK_QUESTIONS,
  type ActionFact,
  type Facts,
  type IncidentFact,
  type InjuryFact,
  type ObservationFact,
} from './facts';
import { monthOf } from './period';

const NONE: readonly never[] = [];
const distinct = (values: string[]) => (values.length > 0 ? [...new Set(values)] : NONE);

/** What was only shared with the viewer is not in their figures. */
export function countsFor(
  viewer: Viewer,
  incident: Pick<Incident, 'status' | 'voidReason' | 'reporterUid' | 'siteId'>,
): boolean {
  return isCounted(incident) && can(viewer, 'count', incident);
}

/** An action on an observation counts where the observation does, and for its owner. */
export const actionCountsFor = (
  viewer: Viewer,
  ownerUid: string,
  observation: Subject | undefined,
): boolean => ownerUid === viewer.uid || can(viewer, 'count', observation);

/** How much of the organisation is in a viewer's figures. */
export function reachOf(viewer: Viewer): Pick<Facts, 'ownReports' | 'ownSites'> {
  if (can(viewer, 'count')) return { ownReports: false };
  const ownSites = scopesOf(viewer, 'count').includes('site') ? (viewer.siteIds ?? []) : [];
  return { ownReports: ownSites.length === 0, ownSites };
}

/** Words that differ only in case, accents or spacing keep the spelling first met. */
function spelledOnce(spellings: Map<string, string>, words: string): string {
  const key = fold(words);
  if (!spellings.has(key)) spellings.set(key, words);
  return spellings.get(key) ?? words;
}

export function injuryFact(person: InjuryAnswers): InjuryFact {
  const { caseClass } = person;
  const unharmed = !caseClass && person.is('treatment', 'none');
  return {
    id: person.injury.id,
    incidentId: person.injury.incidentId,
    caseClass,
    workDaysLost: person.workDaysLost ?? 0,
    countsForRates: person.countsForRates && !unharmed,
  };
}

/** Turns records into facts. They hold for one form library and one day: an absence grows overnight. */
export class FactMaker {
  readonly library: FormLibrary;
  readonly today: Day;
  /** An analysis may name a factor in any language. */
  private readonly causes = new Map(
    ROOT_CAUSE_OPTIONS.flatMap(({ code, label }) =>
      [code, ...spellingsOf(label)].map((name) => [fold(name), code] as const),
    ),
  );
  private readonly companies = new Map<string, string>();
  private readonly projects = new Map<string, string>();
  private readonly substances = new Map<string, string>();

  constructor(library: FormLibrary, today: Day) {
    this.library = library;
    this.today = today;
  }

  private dayOf(instant: string): Day {
    return dayIn(this.library.settings.timeZone, instant);
  }

  rootCauses(inForm: readonly string[], analyses: readonly Analysis[]): readonly string[] {
    const causes = [...inForm, ...analyses.flatMap((analysis) => analysis.rootCauses)];
    return distinct(causes.map((cause) => spelledOnce(this.causes, cause)));
  }

  incident(file: CaseFile): IncidentFact {
    const { id, siteId, category, severity, nearMiss, occurredAt, createdAt, closedAt } = file.incident;
    const answers = new CaseAnswers(this.library, file, this.today);
    const day = this.dayOf(occurredAt);
    const named = (key: string, spellings: Map<string, string>) => {
      const words = answers.text(key);
      return words && spelledOnce(spellings, words);
    };
    return {
      id,
      day,
      month: monthOf(day),
      siteId,
      category,
      severity,
      nearMiss,
      closed:
        file.incident.status === 'closed' && closedAt
          ? {
              on: this.dayOf(closedAt),
              afterDays: Math.max(0, Date.parse(closedAt) - Date.parse(createdAt)) / DAY,
            }
          : undefined,
      rootCauses: this.rootCauses(answers.codes('rootCauses'), file.analyses ?? []),
      workType: WORK_QUESTIONS.flatMap((key) => answers.codes(key))[0],
      company: named('companyInvolved', this.companies),
      client: named('client', this.companies),
      project: named('project', this.projects),
      release: answers.is('environmentAffected', 'yes')
        ? {
            substance: named('substance', this.substances),
            quantity: answers.number('quantity'),
            unit: answers.text('quantityUnit'),
          }
        : undefined,
      potentialSeverity: answers.text('potentialSeverity'),
      likelihood: answers.codes('likelihood')[0],
      bodyParts: distinct(answers.people.flatMap((person) => person.codes('bodyParts').map(bodyPartOf))),
      injuries: answers.people.map(injuryFact),
      unrecorded:
        lacksInjuredPerson(answers) || (severity === 'fatal' && !nearMiss && !answers.people.length),
      actions: answers.actions.map((action) => this.action(action, siteId)),
      answers,
    };
  }

  action({ id, createdAt, dueDate, completedAt }: Action, siteId?: string): ActionFact {
    return {
      id,
      siteId,
      dueDate,
      createdOn: this.dayOf(createdAt),
      completedOn: completedAt && this.dayOf(completedAt),
    };
  }

  observation({ id, createdAt, siteId, type }: Observation): ObservationFact {
    return { id, siteId, type, day: this.dayOf(createdAt) };
  }
}
