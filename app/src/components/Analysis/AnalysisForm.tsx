import type { Analysis } from '@incident/core/records/analysis';
import { analysisMethodLabels } from '@incident/core/text/vocabulary';
import { useGoBack } from '../../hooks/useGoBack';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { Card } from '../Card';
import { ChoiceChips } from '../ChoiceChips';
import { ClosedNotice } from '../ClosedNotice';
import { DeleteButton } from '../DeleteButton';
import { RestoredNotice } from '../RestoredNotice';
import { SaveBar } from '../SaveBar';
import { Screen } from '../Screen';
import { TextField } from '../TextField';
import { AttachmentField } from './AttachmentField';
import { rootCauseOptions } from './rootCauses';

type Props = { incidentId: string; analysis: Analysis | undefined };

export function AnalysisForm({ incidentId, analysis }: Props) {
  const t = useText('analysis');
  const field = useText('fields');
  const format = useFormat();
  const goBack = useGoBack();
  const form = useRecordForm('analysis', analysis, { incidentId });
  const { values, set, errorFor } = form;
  return (
    <Screen
      title={t(analysis ? 'edit' : 'new')}
      width="form"
      footer={
        <SaveBar label={t('save')} error={form.error} busy={form.busy} onSave={() => form.submit(goBack)} />
      }
    >
      <RestoredNotice form={form} />
      <ClosedNotice incidentId={incidentId} />
      <Card gap="lg">
        <ChoiceChips
          label={field('method')}
          options={format.options(analysisMethodLabels)}
          value={values.method}
          error={errorFor('method')}
          onChange={(method) => set({ method })}
        />
        <TextField
          multiline
          numberOfLines={8}
          label={field('findings')}
          hint={t('audience')}
          value={values.findings ?? ''}
          error={errorFor('findings')}
          onChangeText={(findings) => set({ findings })}
        />
        <ChoiceChips
          many
          label={field('rootCauses')}
          options={rootCauseOptions(analysis?.rootCauses ?? [], format.language)}
          value={values.rootCauses ?? []}
          onChange={(rootCauses) => set({ rootCauses })}
        />
        <AttachmentField
          name={values.attachmentPath && (values.attachmentName ?? field('attachmentName'))}
          error={errorFor('attachmentName')}
          onChange={set}
        />
      </Card>
      {analysis && (
        <DeleteButton
          entity="analysis"
          id={analysis.id}
          question={t('deleteTitle')}
          consequence={t('deleteHint')}
        />
      )}
    </Screen>
  );
}
