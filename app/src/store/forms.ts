import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { FormLibrary } from '@incident/core/forms/library';
import type { CustomForm } from '@incident/core/records/form';
import type { Incident } from '@incident/core/records/incident';
import { useMemo } from 'react';
import { useToday } from '../hooks/useDates';
import { useChildren, useOrganisation, useRecord, useRecords } from './records';

// One library for all screens and list rows.
const libraries = new WeakMap<readonly CustomForm[], FormLibrary>();

export function useFormLibrary(): FormLibrary {
  const organisation = useOrganisation();
  const forms = useRecords('form');
  let library = libraries.get(forms);
  if (library?.settings !== organisation)
    libraries.set(forms, (library = new FormLibrary(organisation, forms)));
  return library;
}

export function useCaseAnswers(incident: Incident): CaseAnswers {
  const library = useFormLibrary();
  const today = useToday();
  const injuries = useChildren('injury', incident.id);
  const actions = useChildren('action', incident.id);
  const notices = useChildren('notice', incident.id);
  const site = useRecord('site', incident.siteId);
  return useMemo(
    () => new CaseAnswers(library, { incident, injuries, actions, notices, site }, today),
    [library, incident, injuries, actions, notices, site, today],
  );
}
