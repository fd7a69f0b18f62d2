import type { ImportOptions, ImportReply } from '@incident/core/imports/protocol';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { sendRegister } from '../../api/imports';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Loading } from '../kit/Loading';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Screen } from '../shared/Screen';
import { Stack } from '../kit/Stack';
import { ColumnsCard } from './ColumnsCard';
import { FileCard } from './FileCard';
import { LiveProgress } from './LiveProgress';
import { PreviewCard } from './PreviewCard';
import { ProblemsCard } from './ProblemsCard';
import { QuestionCard } from './QuestionCard';
import { UpdatesCard } from './UpdatesCard';
import { useCounted } from './useCounted';
import { usePreview } from './usePreview';
import { useTargets } from './useTargets';
import { WordsCard } from './WordsCard';

type Props = { file: DocumentPickerAsset; onImported: (reply: ImportReply) => void; onCancel: () => void };

export function CheckStage({ file, onImported, onCancel }: Props) {
  const t = useText('imports');
  const list = useText('incidentList');
  const counted = useCounted();
  const targets = useTargets();
  const attempt = useAttempt();
  const { options, setOptions, startAfresh, recalledFrom, reply, failure, loading } = usePreview(file);
  const onChange = (changed: ImportOptions) => setOptions({ ...options, ...changed });
  const choices = reply && { reply, options, onChange };
  const settled = reply && !reply.question ? reply : undefined;
  const count = settled?.created ?? 0;
  const updated = settled?.updated ?? 0;
  const unchosen = (settled?.changed ?? 0) - updated;
  const work =
    updated === 0
      ? count > 0 && t('start', counted(count))
      : count === 0
        ? t('startUpdate', counted(updated))
        : t('startBoth', { added: counted(count).number, updated: counted(updated).number });

  const footer = attempt.busy ? (
    <LiveProgress total={count} />
  ) : (
    <Stack gap="sm">
      {!!attempt.error && <Notice tone="danger" text={attempt.error} />}
      {!!settled?.failed && !loading && (
        <AppText variant="label" color="danger" align="center">
          {t('leftOut', counted(settled.failed))}
        </AppText>
      )}
      {unchosen > 0 && !loading && (
        <AppText variant="label" align="center">
          {t('notUpdated', counted(unchosen))}
        </AppText>
      )}
      <PillButton
        label={loading ? t('reading') : work || t(settled && !failure ? 'nothingToAdd' : 'notReady')}
        busy={loading}
        disabled={!loading && (!work || !!failure)}
        onPress={() => attempt.run(async () => onImported(await sendRegister(file, options)))}
      />
    </Stack>
  );

  return (
    <Screen
      title={list('import')}
      onBack={onCancel}
      footer={footer}
      side={settled && <PreviewCard reply={settled} />}
    >
      <FileCard
        name={file.name}
        reply={reply}
        failure={failure}
        options={options}
        onReplace={startAfresh}
        onRetry={() => onChange({})}
        onRemove={onCancel}
      />
      {!reply && loading && <Loading />}
      {choices && !attempt.busy && (
        <>
          {recalledFrom !== undefined && (
            <Notice
              text={t('remembered', { name: recalledFrom })}
              action={{ label: t('forget'), onPress: () => startAfresh() }}
            />
          )}
          <QuestionCard {...choices} />
          <UpdatesCard {...choices} />
          <ColumnsCard {...choices} targets={targets} />
          <WordsCard {...choices} targets={targets} />
        </>
      )}
      {settled && !attempt.busy && <ProblemsCard reply={settled} />}
    </Screen>
  );
}
