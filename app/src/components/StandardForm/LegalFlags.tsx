import { describeFlag, openFlags } from '@incident/core/forms/legal/flags';
import type { Incident } from '@incident/core/records/incident';
import type { Party } from '@incident/core/records/notice';
import { lazy, Suspense, useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import { Notice } from '../kit/Notice';

const NoticeSheet = lazy(() => import('./NoticeSheet'));

type Props = {
  incident: Incident;
  /** Leads to the form, whose answers settle a flag that only asks for a check. */
  onFillIn?: () => void;
};

/** The duties that nobody has recorded a notification or a reason for. For coordinators and admins. */
export function LegalFlags({ incident, onFillIn }: Props) {
  const t = useText('formStatus');
  const language = useLanguage();
  const answers = useCaseAnswers(incident);
  const [party, setParty] = useState<Party>();
  return (
    <>
      {openFlags(answers).map((flag) => (
        <Notice
          key={flag.duty.party}
          testID={`flag-${flag.duty.party}`}
          tone={flag.duty.reportable ? 'danger' : 'warning'}
          text={describeFlag(flag, language)}
          action={[
            ...(onFillIn && flag.level === 'check' ? [{ label: t('fillIn'), onPress: onFillIn }] : []),
            { label: t('recordNotice'), onPress: () => setParty(flag.duty.party) },
          ]}
        />
      ))}
      {party && (
        <Suspense>
          <NoticeSheet answers={answers} party={party} onClose={() => setParty(undefined)} />
        </Suspense>
      )}
    </>
  );
}
