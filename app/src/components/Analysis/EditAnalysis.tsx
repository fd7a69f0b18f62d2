import type { Analysis } from '@incident/core/records/analysis';
import { analysisMethodLabels } from '@incident/core/text/vocabulary';
import { useGoBack } from '../../hooks/useGoBack';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { ChoiceChips } from '../kit/ChoiceChips';
import { ClosedNotice } from '../shared/ClosedNotice';
import { DeleteButton } from '../shared/DeleteButton';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import { SaveBar } from '../kit/SaveBar';
import { Screen } from '../shared/Screen';
import { TextField } from '../kit/TextField';
import { AttachmentField } from '../shared/AttachmentField';
import { rootCauseOptions } from './rootCauses';

type Props = { incidentId: string; analysis: Analysis | undefined };

export function EditAnalysis({ incidentId, analysis }: Props) {
  const t = useText('analysis');
  const field = useText('fields');
  const format = useFormat();
  const goBack = useGoBack();
  const editor = useRecordEditor('analysis', analysis, { incidentId });
  const { values, set, errorFor } = editor;
  return (
    <Screen
      title={t(analysis ? 'edit' : 'new')}
      width="narrow"
      footer={
        <SaveBar
          label={t('save')}
          error={editor.error}
          busy={editor.busy}
          onSave={() => editor.submit(goBack)}
        />
      }
    >
      <RestoredNotice editor={editor} />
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
