import { factorName } from '@incident/core/investigation/causes';
import type { Analysis } from '@incident/core/records/analysis';
import { analysisMethodLabels } from '@incident/core/text/vocabulary';
import { useDates } from '../../hooks/useDates';
import { useMemberName } from '../../hooks/useMembers';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useFormLibrary } from '../../store/forms';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { Field } from '../kit/Field';
import { Icon } from '../kit/Icon';
import { Stack } from '../kit/Stack';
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
  const library = useFormLibrary();
  const { whys = [], rootCauses, attachmentPath, attachmentName = field('attachmentName') } = analysis;
  return (
    <Card
      testID="analysis-card"
      title={analysisMethodLabels[analysis.method][language]}
      trailing={onEdit && <RoundButton icon="create-outline" label={t('edit')} onPress={onEdit} />}
    >
      <AppText selectable>{analysis.findings}</AppText>
      {whys.map((why, index) => (
        <Row key={index} align="flex-start">
          <Icon name="return-down-forward-outline" />
          <Stack gap="none" grow>
            <AppText variant="caption">{t(index < whys.length - 1 ? 'why' : 'endsIn')}</AppText>
            <AppText selectable variant={index < whys.length - 1 ? 'body' : 'strong'}>
              {why}
            </AppText>
          </Stack>
        </Row>
      ))}
      {rootCauses.length > 0 && (
        <Field label={field('rootCauses')}>
          <Row wrap gap="xs">
            {rootCauses.map((code) => (
              <Badge key={code} label={factorName(library, code, language)} />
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
