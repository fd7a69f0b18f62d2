import { completeness, expectsForm, isReviewDue } from '@incident/core/forms/completeness';
import { partyLabels } from '@incident/core/forms/content/parties';
import { openFlags } from '@incident/core/forms/legal/flags';
import type { Incident } from '@incident/core/records/incident';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import { Badge } from '../kit/Badge';

/** The most urgent flag and how far the form is. For coordinators and admins. */
export function FormBadges({ incident, flagsOnly }: { incident: Incident; flagsOnly?: boolean }) {
  const t = useText('formStatus');
  const language = useLanguage();
  const answers = useCaseAnswers(incident);
  const isExpected = expectsForm(answers);
  if (!isExpected && !incident.voidReason) return null;

  const flags = openFlags(answers);
  const duties = flags.filter(({ duty }) => duty.reportable);
  const flag = duties.find(({ level }) => level === 'probable') ?? duties[0] ?? flags[0];
  const progress = isExpected && !flagsOnly && completeness(answers);
  return (
    <>
      {flag && (
        <Badge
          icon="alert-circle-outline"
          tone={flag.duty.reportable ? 'danger' : 'warning'}
          label={
            flag.duty.reportable
              ? t(flag.level)
              : t('inform', { party: partyLabels[flag.duty.party][language] })
          }
        />
      )}
      {isReviewDue(answers) && <Badge tone="warning" label={t('reviewDue')} />}
      {progress &&
        (progress.answered < progress.total ? (
          <Badge tone="neutral" label={t('progress', { ...progress })} />
        ) : (
          <Badge tone="success" label={t('complete')} />
        ))}
    </>
  );
}
