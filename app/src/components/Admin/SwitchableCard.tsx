import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { confirm } from '../kit/confirm';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Toggle } from '../kit/Toggle';

type Props = {
  title: string;
  /** Its address in the API. */
  path: string;
  active: boolean;
  /** Why it does nothing even while it is switched on. */
  idle?: string;
  onEdit?: () => void;
  deleteQuestion: string;
  /** The label of a button that sends a test. */
  testLabel?: string;
  onChanged: () => Promise<void>;
  children: ReactNode;
};

/** A webhook or a rule: both can be switched off and deleted. */
export function SwitchableCard({
  title,
  path,
  active,
  idle,
  onEdit,
  deleteQuestion,
  testLabel,
  onChanged,
  children,
}: Props) {
  const t = useText('integrations');
  const common = useText('common');
  const { run, busy, error } = useAttempt();
  const change = (call: () => Promise<unknown>) => run(() => call().then(onChanged));

  async function remove() {
    if (await confirm({ title: deleteQuestion, confirmLabel: common('delete'), danger: true })) {
      await change(() => api.delete(path));
    }
  }

  return (
    <Card title={title} gap="sm">
      {children}
      {idle && <Notice tone="warning" text={idle} />}
      <Toggle
        label={t(active && idle ? 'idle' : 'active')}
        value={active}
        onChange={(on) => change(() => api.patch(path, { active: on }))}
      />
      {error && <Notice tone="danger" text={error} />}
      <Row wrap justify="space-between">
        {onEdit && (
          <PillButton variant="secondary" icon="create-outline" label={t('edit')} onPress={onEdit} />
        )}
        {testLabel && (
          <PillButton
            variant="secondary"
            label={testLabel}
            busy={busy}
            onPress={() => change(() => api.post(`${path}/test`))}
          />
        )}
        <PillButton variant="dangerText" label={common('delete')} onPress={remove} />
      </Row>
    </Card>
  );
}
