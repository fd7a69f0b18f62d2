import { caseFileOf, isUpToDate, type CaseFile } from '@incident/core/forms/caseFile';
import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { isIncomplete, isReviewDue } from '@incident/core/forms/completeness';
import { openFlags } from '@incident/core/forms/legal/flags';
import type { FormLibrary } from '@incident/core/forms/library';
import type { Incident } from '@incident/core/records/incident';
import { newestFirst } from '@incident/core/search/incidentFilter';
import type { Day } from '@incident/core/time/calendar';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { useToday } from '../hooks/useDates';
import { useFormLibrary } from './forms';
import { usePrepared } from './prepared';
import { currentRecords, useRecords } from './records';

const tests = {
  incomplete: isIncomplete,
  flagged: (answers: CaseAnswers) => openFlags(answers).length > 0,
  reviewDue: isReviewDue,
};
export type FormStatus = keyof typeof tests;
export const formStatuses = Object.keys(tests) as FormStatus[];

type Verdicts = Partial<Record<FormStatus, boolean>> & { library: FormLibrary; today: Day; file: CaseFile };

// Kept per incident, so that a save judges one incident again and not the whole register.
const verdicts = new WeakMap<Incident, Verdicts>();

function hasStatus(incident: Incident, status: FormStatus, library: FormLibrary, today: Day): boolean {
  const records = currentRecords();
  let known = verdicts.get(incident);
  if (known?.library !== library || known.today !== today || !isUpToDate(known.file, records)) {
    verdicts.set(incident, (known = { library, today, file: caseFileOf(records, incident) }));
  }
  return (known[status] ??= tests[status](new CaseAnswers(library, known.file, today)));
}

/** Another function whenever its answer may be another. */
function useFinder(incidents: readonly Incident[], status: FormStatus | undefined) {
  const library = useFormLibrary();
  const today = useToday();
  const [injuries, actions, notices, sites, analyses, causes, signoffs] = [
    useRecords('injury'),
    useRecords('action'),
    useRecords('notice'),
    useRecords('site'),
    useRecords('analysis'),
    useRecords('cause'),
    useRecords('signoff'),
  ];
  return useCallback(
    () => (status ? incidents.filter((incident) => hasStatus(incident, status, library, today)) : incidents),
    // oxlint-disable-next-line react/exhaustive-deps -- hasStatus reads these collections from the store
    [incidents, status, library, today, injuries, actions, notices, sites, analyses, causes, signoffs],
  );
}

/** Those of `incidents` whose form has this status; all of them without one. */
export function useWithFormStatus(
  incidents: readonly Incident[],
  status: FormStatus | undefined,
): readonly Incident[] {
  const find = useFinder(incidents, status);
  return useMemo(() => find(), [find]);
}

const findNone = (): readonly Incident[] => [];

/** For Home, which judging every form must not hold up: none until that is done, or without a status. */
export function useAllWithFormStatus(status: FormStatus | undefined): readonly Incident[] {
  const library = useFormLibrary();
  const today = useToday();
  const judge = useCallback(
    (incident: Incident) => status && hasStatus(incident, status, library, today),
    [status, library, today],
  );
  const isJudged = usePrepared(judge);
  const finder = useFinder(useRecords('incident'), status);
  const find = useDeferredValue(isJudged && status ? finder : findNone, findNone);
  return useMemo(() => [...find()].sort(newestFirst), [find]);
}
