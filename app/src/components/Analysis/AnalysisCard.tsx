import { rootCauseName } from '@incident/core/forms/describe';
import type { Analysis } from '@incident/core/records/analysis';
import { analysisMethodLabels } from '@incident/core/text/vocabulary';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { Field } from '../kit/Field';
import { RoundButton } from '../kit/RoundButton';
import { Row } from '../kit/Row';
import { SyncBadge } from '../shared/SyncBadge';
import { AttachmentLink } from '../shared/AttachmentLink';

type Props = { analysis: Analysis; onEdit: (() => void) | undefined };

export function AnalysisCard({ analysis, onEdit }: Props) {
  const t = useText('analysis');
  const field = useText('fields');
  const language = useLanguage();
  const dates = useDates();
  const author = useMemberName(analysis.authorUid);
  const { rootCauses, attachmentPath, attachmentName = field('attachmentName') } = analysis;
  return (
    <Card
      testID="analysis-card"
      title={analysisMethodLabels[analysis.method][language]}
      trailing={onEdit && <RoundButton icon="create-outline" label={t('edit')} onPress={onEdit} />}
    >
      <AppText selectable>{analysis.findings}</AppText>
      {rootCauses.length > 0 && (
        <Field label={field('rootCauses')}>
          <Row wrap gap="xs">
            {rootCauses.map((code) => (
              <Badge key={code} label={rootCauseName(code, language)} />
            ))}
          </Row>
        </Field>
      )}
      {attachmentPath && <AttachmentLink path={attachmentPath} name={attachmentName} />}
      <Row wrap>
        <AppText variant="caption">{`${author} · ${dates.recent(analysis.createdAt)}`}</AppText>
        <SyncBadge entity="analysis" id={analysis.id} />
      </Row>
    </Card>
  );
}
