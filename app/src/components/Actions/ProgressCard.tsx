import type { Action, ActionStatus } from '@incident/core/records/action';
import { can } from '@incident/core/rules/permissions';
import { isOpenAction } from '@incident/core/rules/status';
import type { Edit } from '@incident/core/sync/protocol';
import { useAttempt } from '../../hooks/useAttempt';
import { actionText } from '../../i18n/followUp';
import { fieldText } from '../../i18n/incidents';
import { useText } from '../../i18n/useText';
import { save, useMe, useRecord } from '../../store/records';
import { Card } from '../Card';
import { confirm } from '../confirm';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { PhotoGallery } from '../PhotoGallery';
import { PhotoPicker } from '../PhotoPicker';
import { PillButton } from '../PillButton';
import { Row } from '../Row';
import { ActionBadges } from './ActionBadges';

/** The first is the usual next step. */
const nextStatuses: Record<ActionStatus, ActionStatus[]> = {
  open: ['done', 'in_progress'],
  in_progress: ['done'],
  done: ['verified', 'open'],
  verified: ['open'],
};
const stepNames = { open: 'reopen', in_progress: 'start', done: 'markDone', verified: 'verify' } as const;

/** Status and evidence, which the owner may change too. Each change is saved at once. */
export function ProgressCard({ action }: { action: Action }) {
  const t = useText(actionText);
  const field = useText(fieldText);
  const me = useMe();
  const incident = useRecord('incident', action.incidentId);
  const { run, error } = useAttempt();
  const mayVerify = can(me, 'verifyAction', action, incident);
  const mayWork = can(me, 'workOnAction', action) && (mayVerify || action.status !== 'verified');
  const steps = nextStatuses[action.status].filter(
    (status) => mayVerify || (mayWork && status !== 'verified'),
  );
  const change = (edit: Pick<Edit, 'fields' | 'add' | 'remove'>) =>
    save({ entity: 'action', recordId: action.id, ...edit });

  async function moveTo(status: ActionStatus) {
    const reopens = incident?.status === 'closed' && isOpenAction({ status });
    if (
      reopens &&
      !(await confirm({ title: t('reopenTitle'), text: t('reopenHint'), confirmLabel: t('reopen') }))
    )
      return;
    await run(() => change({ fields: { status } }));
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
      {steps.map((status, index) => (
        <PillButton
          key={status}
          variant={index || status === 'open' ? 'secondary' : 'primary'}
          label={t(stepNames[status])}
          onPress={() => moveTo(status)}
        />
      ))}
    </Card>
  );
}
