import type { Analysis, AnalysisMethod } from '@incident/core/records/analysis';
import { analysisMethodLabels } from '@incident/core/text/vocabulary';
import { useState } from 'react';
import { useGoBack } from '../../hooks/useGoBack';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { ChoiceChips } from '../kit/ChoiceChips';
import { ClosedNotice } from '../shared/ClosedNotice';
import { DeleteButton } from '../shared/DeleteButton';
import { EditorScreen } from '../shared/EditorScreen';
import { TextField } from '../kit/TextField';
import { AttachmentField } from '../shared/AttachmentField';
import { FactorChips } from '../Investigation/FactorChips';
import { AppText } from '../kit/AppText';
import { Field } from '../kit/Field';
import { WhyChain } from './WhyChain';

type Props = { incidentId: string; analysis: Analysis | undefined; method?: AnalysisMethod };

export function EditAnalysis({ incidentId, analysis, method: suggested }: Props) {
  const t = useText('analysis');
  const field = useText('fields');
  const format = useFormat();
  const goBack = useGoBack();
  const editorText = useText('editor');
  const problems = useText('problems');
  const [wasTried, setWasTried] = useState(false);
  const editor = useRecordEditor(
    'analysis',
    analysis,
    { incidentId, method: suggested },
    async (): Promise<object | undefined> =>
      lacksWhy || lacksFactor ? undefined : isChain || !values.whys ? {} : { whys: null },
  );
  const { values, set, errorFor } = editor;
  const [whys, factors] = [values.whys ?? [], values.rootCauses ?? []];
  const isChain = values.method === 'five_why';
  // A 5-why that was stored as plain text may stay so.
  const lacksWhy: boolean = isChain && !whys.length && !(analysis?.method === 'five_why' && !analysis.whys);
  const lacksFactor: boolean = isChain && whys.length > 0 && !factors.length;
  const missing = (isSo: boolean) => (wasTried && isSo ? problems('required') : undefined);
  return (
    <EditorScreen
      title={t(analysis ? 'edit' : 'new')}
      editor={editor}
      saveLabel={t('save')}
      error={missing(lacksWhy || lacksFactor) && editorText('checkFields')}
      onSave={() => {
        setWasTried(true);
        void editor.submit(goBack);
      }}
    >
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
          numberOfLines={isChain ? 3 : 8}
          label={isChain ? t('problem') : field('findings')}
          hint={t('audience')}
          value={values.findings ?? ''}
          error={errorFor('findings')}
          onChangeText={(findings) => set({ findings })}
        />
        {isChain ? (
          <>
            <AppText variant="caption">{t('chainAudience')}</AppText>
            <WhyChain
              whys={whys}
              error={errorFor('whys') ?? missing(lacksWhy)}
              onChange={(chain) => set({ whys: chain })}
            />
            {whys.length > 0 && (
              <>
                <Field label={t('endsIn')}>
                  <AppText variant="strong" color="primary">
                    {whys.at(-1)}
                  </AppText>
                </Field>
                <FactorChips
                  value={factors[0]}
                  error={missing(lacksFactor)}
                  onChange={(factor) => set({ rootCauses: [factor] })}
                />
              </>
            )}
          </>
        ) : (
          <AppText variant="caption">{t('causesElsewhere')}</AppText>
        )}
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
    </EditorScreen>
  );
}
