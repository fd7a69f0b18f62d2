import type { ImportOptions, ImportReply } from '@incident/core/imports/protocol';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { sendRegister } from '../../api/imports';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Loading } from '../kit/Loading';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Screen } from '../shared/Screen';
import { Stack } from '../kit/Stack';
import { Toggle } from '../kit/Toggle';
import { ColumnsCard } from './ColumnsCard';
import { FileCard } from './FileCard';
import { LiveProgress } from './LiveProgress';
import { PreviewCard } from './PreviewCard';
import { ProblemsCard } from './ProblemsCard';
import { QuestionCard } from './QuestionCard';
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
  const [options, setOptions] = useState<ImportOptions>({});
  const { reply, failure, loading } = usePreview(file, options);
  const onChange = (changed: ImportOptions) => setOptions({ ...options, ...changed });
  const choices = reply && { reply, options, onChange };
  const settled = reply && !reply.question ? reply : undefined;
  const count = settled?.created ?? 0;
  const hasLongText = options.cutLongText || reply?.problems.some(({ code }) => code === 'import_too_long');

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
      <PillButton
        label={
          loading
            ? t('reading')
            : count > 0
              ? t('start', counted(count))
              : t(settled && !failure ? 'nothingToAdd' : 'notReady')
        }
        busy={loading}
        disabled={!loading && (count === 0 || !!failure)}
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
        onReplace={setOptions}
        onRemove={onCancel}
      />
      {!reply && loading && <Loading />}
      {choices && !attempt.busy && (
        <>
          <QuestionCard {...choices} />
          <ColumnsCard {...choices} targets={targets} />
          <WordsCard {...choices} targets={targets} />
        </>
      )}
      {settled && !attempt.busy && (
        <ProblemsCard reply={settled}>
          {hasLongText && (
            <Toggle
              label={t('cutLongText')}
              value={!!options.cutLongText}
              onChange={(cutLongText) => onChange({ cutLongText })}
            />
          )}
        </ProblemsCard>
      )}
    </Screen>
  );
}
