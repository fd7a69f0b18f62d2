import type { Action, ActionStatus } from '@incident/core/records/action';
import { actionMachine, stepsFrom } from '@incident/core/rules/machines';
import { can } from '@incident/core/rules/permissions';
import { canMoveAction } from '@incident/core/rules/status';
import type { Edit } from '@incident/core/sync/protocol';
import { stepEdit } from '@incident/core/changes/steps';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { save, useMe, useRecord } from '../../store/records';
import { Card } from '../kit/Card';
import { confirm } from '../kit/confirm';
import { Field } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { PhotoGallery } from '../shared/photos/PhotoGallery';
import { PhotoPicker } from '../shared/photos/PhotoPicker';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { ActionBadges } from './ActionBadges';

/** Status and evidence, which the owner may change too. Each change is saved at once. */
export function ProgressCard({ action }: { action: Action }) {
  const t = useText('actions');
  const field = useText('fields');
  const me = useMe();
  const incident = useRecord('incident', action.incidentId);
  const { run, error } = useAttempt();
  const mayWork = can(me, 'workOnAction', action) && canMoveAction(me, action, action.status, incident);
  const steps = stepsFrom(actionMachine, action.status).filter(({ to }) =>
    canMoveAction(me, action, to, incident),
  );
  const change = (edit: Pick<Edit, 'add' | 'remove'>) =>
    save({ entity: 'action', recordId: action.id, ...edit });

  async function moveTo(status: ActionStatus) {
    // An owner who cannot see the incident cannot know whether it is closed.
    const mayReopenIncident = status === 'open' && (!incident || incident.status === 'closed');
    const question = {
      title: t('reopenTitle'),
      text: t(incident ? 'reopenHint' : 'reopenUnseenHint'),
      confirmLabel: t('reopen'),
    };
    if (mayReopenIncident && !(await confirm(question))) return;
    await run(() => save(stepEdit(action, status)));
  }

  return (
    <Card title={field('status')} testID="action-progress">
      <Row wrap gap="xs">
        <ActionBadges action={action} />
      </Row>
      {mayWork ? (
        <PhotoPicker
          label={field('evidencePaths')}
          paths={action.evidencePaths}
          destination={{ to: 'evidence', actionId: action.id }}
          onAdd={(path) => change({ add: { evidencePaths: [path] } })}
          onRemove={(path) => run(() => change({ remove: { evidencePaths: [path] } }))}
        />
      ) : (
        action.evidencePaths.length > 0 && (
          <Field label={field('evidencePaths')}>
            <PhotoGallery paths={action.evidencePaths} />
          </Field>
        )
      )}
      {error && <Notice tone="danger" text={error} />}
      {steps.map(({ name, to }, index) => (
        <PillButton
          key={name}
          variant={index || name === 'reopen' ? 'secondary' : 'primary'}
          label={t(name)}
          onPress={() => moveTo(to)}
        />
      ))}
    </Card>
  );
}
