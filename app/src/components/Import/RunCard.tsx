import type { ImportRun } from '@incident/core/imports/protocol';
import { undoImport } from '../../api/imports';
import { useAttempt } from '../../hooks/useAttempt';
import { useDates } from '../../hooks/useDates';
import { useFormat } from '../../i18n/useFormat';
import { problemIn, useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { confirm } from '../kit/confirm';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { RunProgress } from './RunProgress';
import { useCounted } from './useCounted';
import { isBusy } from './useRuns';

type Props = { run: ImportRun; onChanged: () => Promise<void> };

export function RunCard({ run, onChanged }: Props) {
  const { id, fileName: name, status, created, updated, total } = run;
  const t = useText('imports');
  const describe = useProblemText();
  const dates = useDates();
  const format = useFormat();
  const counted = useCounted();
  const member = useRecord('member', run.uid);
  const attempt = useAttempt();

  async function undo() {
    const text = [
      created > 0 && t('undoEffect', { name, ...counted(created) }),
      updated > 0 && t('updatesUndone'),
    ]
      .filter(Boolean)
      .join(' ');
    if (!(await confirm({ title: t('undoQuestion'), text, confirmLabel: t('undo'), danger: true }))) return;
    await attempt.run(async () => {
      try {
        await undoImport(id, false);
      } catch (failure) {
        const reason = problemIn(failure);
        if (reason?.code !== 'import_edited' && reason?.code !== 'import_relied_on') throw failure;
        const warning = {
          title: t(reason.code === 'import_edited' ? 'editedQuestion' : 'reliedQuestion'),
          text: describe(failure),
          confirmLabel: t('undoAnyway'),
        };
        if (await confirm({ ...warning, danger: true })) await undoImport(id, true);
      } finally {
        await onChanged();
      }
    });
  }

  const details = [
    t('incidents', counted(status === 'finished' ? created : total)),
    updated > 0 && t('updatedCount', counted(updated)),
    dates.full(run.startedAt),
    member?.name,
  ];
  return (
    <Card>
      <Row align="flex-start">
        <Stack grow gap="xxs">
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
        </Stack>
        {status !== 'finished' && (
          <Badge tone={status === 'undone' ? 'neutral' : 'warning'} label={t(status)} />
        )}
      </Row>
      {status === 'running' && <RunProgress created={created} total={total} />}
      {status === 'interrupted' && (
        <AppText>
          {t('interruptedHint', { done: format.number(created), total: format.number(total) })}
        </AppText>
      )}
      {!!attempt.error && <Notice tone="danger" text={attempt.error} />}
      {created + updated > 0 && status !== 'undone' && !isBusy(run) && (
        <Row>
          <PillButton
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('undo')}
            accessibilityLabel={t('undoNamed', { name })}
            busy={attempt.busy}
            onPress={undo}
          />
        </Row>
      )}
    </Card>
  );
}
