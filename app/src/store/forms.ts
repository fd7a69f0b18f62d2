import { CaseAnswers } from '@incident/core/forms/caseAnswers';
import { isUpToDate, wholeFileOf, type WholeFile } from '@incident/core/forms/caseFile';
import { FormLibrary } from '@incident/core/forms/library';
import type { CustomForm } from '@incident/core/records/form';
import type { Incident } from '@incident/core/records/incident';
import { useMemo, useSyncExternalStore } from 'react';
import { useToday } from '../hooks/useDates';
import { currentRecords, subscribeToRecords, useOrganisation, useRecords } from './records';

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

const files = new WeakMap<Incident, WholeFile>();

/** The same object until one of its records changes. */
function currentFile(incident: Incident): WholeFile {
  let file = files.get(incident);
  if (!file || !isUpToDate(file, currentRecords()))
    files.set(incident, (file = wholeFileOf(currentRecords(), incident)));
  return file;
}

export function useCaseAnswers(incident: Incident): CaseAnswers {
  const library = useFormLibrary();
  const today = useToday();
  const file = useSyncExternalStore(subscribeToRecords, () => currentFile(incident));
  return useMemo(() => new CaseAnswers(library, file, today), [library, file, today]);
}
