import type { FormLibrary } from '@incident/core/forms/library';
import { remembered } from '@incident/core/kpis/facts';
import type { Incident } from '@incident/core/records/incident';
import { answerSearch } from '@incident/core/search/answerSearch';
import { searchTextOf } from '@incident/core/search/incidentFilter';
import { useCallback, useMemo } from 'react';
import { useFormLibrary } from './forms';
import { usePrepared } from './prepared';
import { currentRecords, useRecords } from './records';

const searchFor = remembered((library: FormLibrary) =>
  answerSearch(library, (uid) => currentRecords().get('member', uid)?.name),
);

/** The texts that a search reads beyond the report. They are made ahead, so that the first search waits for none. */
export function useAnswerTexts() {
  const search = searchFor(useFormLibrary());
  const [injuries, statements] = [useRecords('injury'), useRecords('statement')];
  usePrepared(
    useCallback((incident: Incident) => [searchTextOf(incident), search.answerText(incident)], [search]),
  );
  return useMemo(() => search.textsWith({ injuries, statements }), [search, injuries, statements]);
}
