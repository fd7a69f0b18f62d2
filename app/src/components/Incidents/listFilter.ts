import type { Incident } from '@incident/core/records/incident';
import { incidentFilterSchema, incidentMatcher, withNumberFirst } from '@incident/core/search/incidentFilter';
import { useMemo } from 'react';
import { z } from 'zod';
import { useAnswerTexts } from '../../store/answerSearch';
import { formStatuses, useWithFormStatus } from '../../store/formStatus';
import { useNewestIncidents } from '../../store/ordered';
import { useOrganisation } from '../../store/records';

/** The list's URL parameters. A new filter adds a line here, in `useMatches`, `FilterSheet` and `useFilterChips`. */
export const listFilterSchema = incidentFilterSchema.extend({ form: z.enum(formStatuses).optional() });
export type ListFilter = z.infer<typeof listFilterSchema>;

export const noFilter: ListFilter = Object.fromEntries(
  Object.keys(listFilterSchema.shape).map((name) => [name, undefined]),
);

/** The incidents that pass the filter, newest first; with `ids`, only those among them. */
export function useMatches(filter: ListFilter, ids: ReadonlySet<string> | undefined): readonly Incident[] {
  const incidents = useNewestIncidents();
  const { timeZone } = useOrganisation();
  const answerTexts = useAnswerTexts();
  const matching = useMemo(() => {
    if (!ids && !Object.keys(filter).length) return incidents;
    const matches = incidentMatcher(filter, timeZone, answerTexts);
    const found = incidents.filter((incident) => (!ids || ids.has(incident.id)) && matches(incident));
    return withNumberFirst(found, filter.q);
  }, [incidents, filter, ids, timeZone, answerTexts]);
  return useWithFormStatus(matching, filter.form);
}

/** Under which a half-typed date of the filter is kept. */
export const FILTER_SCOPE = 'incidentFilter';
