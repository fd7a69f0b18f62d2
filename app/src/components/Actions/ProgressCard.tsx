import type { Action, ActionStatus } from '@incident/core/records/action';
import { actionMachine, stepsFrom } from '@incident/core/rules/machines';
import { canMoveAction } from '@incident/core/rules/status';
import { stepEdit } from '@incident/core/changes/steps';
import { useAfterTyping } from '../../hooks/useAfterTyping';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { useOrigin } from '../../store/followUp';
import { save, useMe, useRecord } from '../../store/records';
import { Card } from '../kit/Card';
import { confirm } from '../kit/confirm';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { LostValues } from '../shared/LostValues';
import { ActionBadges } from './ActionBadges';
import { Evidence, workDoneName } from './Evidence';

/** Status and evidence, which the owner may change too. */
export function ProgressCard({ action }: { action: Action }) {
  const t = useText('actions');
  const field = useText('fields');
  const voiding = useText('voiding');
  const me = useMe();
  const incident = useRecord('incident', action.incidentId);
  const origin = useOrigin(action);
  const { run, error } = useAttempt();
  const steps = stepsFrom(actionMachine, action.status).filter(({ to }) =>
    canMoveAction(me, action, to, origin),
  );

  async function moveTo(status: ActionStatus) {
    // An owner who cannot see the incident cannot know whether it is closed.
    const mayReopenIncident =
      status === 'open' && action.incidentId && (!incident || incident.status === 'closed');
    const question = {
      title: t('reopenTitle'),
      text: t(incident ? 'reopenHint' : 'reopenUnseenHint'),
      confirmLabel: t('reopen'),
    };
    if (mayReopenIncident && !(await confirm(question))) return;
    await run(() => save(stepEdit(action, status)));
  }

  // The words go first, so that whoever verifies gets them with the news.
  const step = useAfterTyping(workDoneName(action), moveTo);

  return (
    <Card title={field('status')} testID="action-progress">
      <Row wrap gap="xs">
        <ActionBadges action={action} />
      </Row>
      {action.voided && <Notice tone="neutral" text={voiding('actionLapsed')} />}
      <LostValues entity="action" record={action} />
      <Evidence action={action} />
      {error && <Notice tone="danger" text={error} />}
      {steps.map(({ name, to }, index) => (
        <PillButton
          key={name}
          variant={index || name === 'reopen' ? 'secondary' : 'primary'}
          label={t(name)}
          onPress={() => step(to)}
        />
      ))}
    </Card>
  );
}
