import { deadlineOf, describeDeadline, type Deadline } from '@incident/core/investigation/deadline';
import { lazy, Suspense, useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import type { Tone } from '../../theme';
import { Notice } from '../kit/Notice';
import type { TabProps } from '../shared/tabProps';

const InquirySheet = lazy(() => import('./InquirySheet'));

const looks = {
  ask: { tone: 'warning', action: 'answer' },
  awaitsLetter: { tone: 'warning', action: 'enterLetter' },
  running: { tone: 'warning', action: 'recordSent' },
  sent: { tone: 'success', action: 'change' },
  inspectorate: { tone: 'neutral', action: 'change' },
  nobody: { tone: 'neutral', action: 'change' },
} as const;

export const toneOf = (deadline: Deadline): Tone =>
  deadline.state === 'running' && deadline.workingDaysLeft === 0 ? 'danger' : looks[deadline.state].tone;

/** What follows a notification to the inspectorate. For those who may see injury data. */
export function DeadlineNotice({ incident }: TabProps) {
  const t = useText('investigation');
  const language = useLanguage();
  const answers = useCaseAnswers(incident);
  const [isEditing, setIsEditing] = useState(false);
  const deadline = deadlineOf(answers.file, answers.today);
  if (!deadline) return null;
  return (
    <>
      <Notice
        testID="deadline"
        tone={toneOf(deadline)}
        icon="calendar-outline"
        title={t('deadline')}
        text={describeDeadline(deadline, language)}
        action={{ label: t(looks[deadline.state].action), onPress: () => setIsEditing(true) }}
      />
      {isEditing && (
        <Suspense>
          <InquirySheet answers={answers} onClose={() => setIsEditing(false)} />
        </Suspense>
      )}
    </>
  );
}
