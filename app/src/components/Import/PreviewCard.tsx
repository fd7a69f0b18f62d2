import type { ImportReply } from '@incident/core/imports/protocol';
import { categoryLabels } from '@incident/core/text/vocabulary';
import { useDates } from '../../hooks/useDates';
import { useFormat } from '../../i18n/useFormat';
import { useProblemText } from '../../i18n/useProblemText';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { IncidentBadges } from '../shared/IncidentBadges';
import { Notice } from '../kit/Notice';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { Counts } from './Counts';

export function PreviewCard({ reply }: { reply: ImportReply }) {
  const t = useText('imports');
  const describe = useProblemText();
  const dates = useDates();
  const { phrase } = useFormat();
  // The list of columns already shows which are kept as text.
  const notes = reply.notes.filter(({ code }) => code !== 'import_unused_columns');
  return (
    <Card title={t('preview')} gap="lg">
      <Counts reply={reply} />
      {notes.map((note) => (
        <Notice key={note.message} text={describe(note)} />
      ))}
      {reply.preview.map((row) => (
        <Stack key={`${row.sheet} ${row.row}`} gap="xs">
          <AppText variant="strong" numberOfLines={2}>
            {row.title}
          </AppText>
          <AppText variant="caption">
            {[
              dates.ofRegister(row.occurredAt),
              row.category && phrase(categoryLabels[row.category]),
              row.site,
            ]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          <Row wrap gap="xs">
            <IncidentBadges incident={row} />
          </Row>
        </Stack>
      ))}
    </Card>
  );
}
