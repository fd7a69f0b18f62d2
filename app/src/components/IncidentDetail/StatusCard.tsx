import { completeness } from '@incident/core/forms/completeness';
import { hasFile, looseEndsOf } from '@incident/core/investigation/looseEnds';
import { describeProblem } from '@incident/core/problems';
import type { IncidentStatus, Severity } from '@incident/core/records/incident';
import { incidentMachine, stepsFrom } from '@incident/core/rules/machines';
import { closingBlockers } from '@incident/core/rules/status';
import { closingEdit, stepEdit } from '@incident/core/changes/steps';
import { severityLabels } from '@incident/core/text/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { lazy, Suspense, useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import { save, useChildren } from '../../store/records';
import { Card } from '../kit/Card';
import { confirm } from '../kit/confirm';
import { Field } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Segments } from '../kit/Segments';
import type { TabProps } from '../shared/tabProps';

const CloseSheet = lazy(() => import('../Investigation/CloseSheet'));

/** A coordinator's controls: the severity and the next step in the status flow. */
export function StatusCard({ incident }: TabProps) {
  const { id, status } = incident;
  const t = useText('incidentDetail');
  const field = useText('fields');
  const format = useFormat();
  const navigation = useNavigation();
  const { run, error } = useAttempt();
  const [triedClosing, setTriedClosing] = useState(false);
  const [isExplaining, setIsExplaining] = useState(false);
  const blockers = closingBlockers(incident, useChildren('action', id));
  const answers = useCaseAnswers(incident);
  const setSeverity = (severity: Severity) =>
    run(() => save({ entity: 'incident', recordId: id, fields: { severity } }));
  const moveTo = (to: IncidentStatus) => run(() => save(stepEdit(incident, to)));

  async function close() {
    setTriedClosing(blockers.length > 0);
    if (blockers.length) return;
    if (hasFile(answers) && looseEndsOf(answers, format).length) return setIsExplaining(true);
    const { answered, total } = completeness(answers);
    const question = {
      title: t('closeIncomplete'),
      text: t('closeIncompleteHint', { count: total - answered }),
      confirmLabel: t('closeAnyway'),
    };
    if (answered < total && !(await confirm(question))) return;
    await run(() => save(closingEdit(incident, answers.form.id)));
  }

  return (
    <Card title={t('followUp')}>
      {status !== 'closed' && (
        <Field label={field('severity')}>
          <Segments
            label={field('severity')}
            options={format.options(severityLabels)}
            value={incident.severity}
            onChange={setSeverity}
          />
        </Field>
      )}
      {triedClosing && blockers.length > 0 && (
        <Notice
          tone="danger"
          title={t('blocked')}
          text={blockers.map((blocker) => describeProblem(blocker, format.language)).join('\n')}
          action={
            blockers.some(({ code }) => code === 'actions_still_open')
              ? {
                  label: t('seeActions'),
                  onPress: () => navigation.navigate('IncidentDetail', { id, tab: 'actions' }),
                }
              : undefined
          }
        />
      )}
      {error && <Notice tone="danger" text={error} />}
      {stepsFrom(incidentMachine, status).some(({ name }) => name === 'close') ? (
        <PillButton icon="checkmark-done-outline" label={t('close')} onPress={close} />
      ) : (
        <PillButton
          variant={status === 'closed' ? 'secondary' : 'primary'}
          icon={status === 'closed' ? 'refresh-outline' : 'search-outline'}
          label={t(status === 'closed' ? 'reopen' : 'investigate')}
          onPress={() => moveTo('investigating')}
        />
      )}
      {isExplaining && status !== 'closed' && (
        <Suspense>
          <CloseSheet answers={answers} onClose={() => setIsExplaining(false)} />
        </Suspense>
      )}
    </Card>
  );
}
