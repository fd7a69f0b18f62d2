import type { ActionStatus } from '../records/action';
import type { IncidentStatus } from '../records/incident';

export interface Machine<Status extends string = string, Name extends string = string> {
  /** How far along each status is. A step to a lower stage goes backwards. */
  stages: Record<Status, number>;
  /** What a person can do, with the usual next step first. */
  steps: Record<Name, { from: readonly Status[]; to: Status }>;
  /** A client that has seen the present status may also set any other directly. */
  allowsJumps: boolean;
}

export type IncidentStep = 'report' | 'investigate' | 'close' | 'reopen';
export type ActionStep = 'markDone' | 'start' | 'verify' | 'reopen';

/** No step leads to `actions_open`: an open action does. */
export const incidentMachine: Machine<IncidentStatus, IncidentStep> = {
  stages: { draft: 0, reported: 1, investigating: 2, actions_open: 2, closed: 3 },
  steps: {
    report: { from: ['draft'], to: 'reported' },
    investigate: { from: ['reported'], to: 'investigating' },
    close: { from: ['investigating', 'actions_open'], to: 'closed' },
    reopen: { from: ['closed'], to: 'investigating' },
  },
  allowsJumps: false,
};

export const actionMachine: Machine<ActionStatus, ActionStep> = {
  stages: { open: 0, in_progress: 1, done: 2, verified: 3 },
  steps: {
    markDone: { from: ['open', 'in_progress'], to: 'done' },
    start: { from: ['open'], to: 'in_progress' },
    verify: { from: ['done'], to: 'verified' },
    reopen: { from: ['done', 'verified'], to: 'open' },
  },
  allowsJumps: true,
};

export function stepsFrom<Status extends string, Name extends string>(
  { steps }: Machine<Status, Name>,
  status: Status,
): { name: Name; to: Status }[] {
  return (Object.keys(steps) as Name[])
    .filter((name) => steps[name].from.includes(status))
    .map((name) => ({ name, to: steps[name].to }));
}

export const isStep = (machine: Machine, from: string, to: string): boolean =>
  stepsFrom(machine, from).some((step) => step.to === to);

/** Positive forwards, negative backwards, and NaN for a status that the machine does not have. */
export const distance = ({ stages }: Machine, from: string, to: string): number =>
  Number(stages[to]) - Number(stages[from]);

/** Whether some step goes forwards to this status. */
export const isMilestone = (machine: Machine, status: string): boolean =>
  Object.values(machine.steps).some(
    ({ from, to }) => to === status && from.some((start) => distance(machine, start, to) > 0),
  );
