import type { IncidentStatus } from '@incident/core/records/incident';
import type { ReportInput } from '@incident/core/report/input';
import { problemsIn, type ReportProblems } from '@incident/core/report/submit';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { removePhotos, reportScope, submitReport } from '../../store/unfinishedReports';
import { firstTypedIn } from '../../store/typing';
import { confirm } from '../kit/confirm';

const FIELDS_ON_SCREEN = [
  'title',
  'description',
  'category',
  'occurredAt',
  'address',
  'siteId',
  'weather',
  'photoPaths',
] as const;

export type FieldErrors = Partial<Record<(typeof FIELDS_ON_SCREEN)[number], string>>;

/** Saves the report, and says beside which field a refusal belongs. */
export function useSubmit(report: ReportInput, onSaved: () => void, onInvalid: (field: string) => void) {
  const describe = useProblemText();
  const t = useText('typing');
  const words = useText('report');
  const attempt = useAttempt();
  const [tried, setTried] = useState<{ status?: IncidentStatus; values: ReportInput['values'] }>();
  // oxlint-disable-next-line react/purity -- whether a time lies in the future is a matter of this moment
  const problems = problemsIn(report, Date.now(), tried?.status);

  /** A report is never held up by a typo in its time or weather, nor sent as if there were none. */
  function goesOnWithout(text: string): Promise<boolean> {
    return confirm({
      title: t('goOnWithout', { text }),
      text: t('formStands'),
      confirmLabel: t('goOn'),
      cancelLabel: t('correct'),
    });
  }

  async function submit(status?: IncidentStatus) {
    setTried({ status, values: report.values });
    const [invalid] = Object.keys(problemsIn(report, Date.now(), status));
    const typed = !report.unsafeSituation && firstTypedIn(reportScope(report.incidentId));
    if (invalid) onInvalid(invalid);
    else if (typed && !(await goesOnWithout(typed))) onInvalid('occurredAt');
    else if (await attempt.run(() => submitReport(report.incidentId, status))) onSaved();
  }

  function errorFor(field: string): string | undefined {
    const problem = problems[field as keyof ReportProblems];
    if (problem && field === 'category') return words('chooseCategory');
    // A title is not too short while it is still being typed.
    const isPremature = !tried && (problem?.code === 'required' || problem?.code === 'too_short');
    if (problem) return isPremature ? undefined : describe(problem);
    return tried?.values === report.values ? attempt.errorFor(field) : undefined;
  }

  const addedPhotos = report.values.photoPaths.filter((path) => !report.original?.photoPaths.includes(path));
  return {
    submit,
    errors: Object.fromEntries(FIELDS_ON_SCREEN.map((field) => [field, errorFor(field)])) as FieldErrors,
    /** Which of the buttons is at work. */
    isSaving: (status?: IncidentStatus) => attempt.busy && tried?.status === status,
    failure: attempt.errorBesides(...FIELDS_ON_SCREEN),
    /** Offered when the storage is full and the photos take up some of it. */
    submitWithoutPhotos:
      attempt.problem?.code === 'storage_full' && addedPhotos.length > 0
        ? () => removePhotos(report.incidentId, addedPhotos).then(() => submit(tried?.status))
        : undefined,
  };
}
