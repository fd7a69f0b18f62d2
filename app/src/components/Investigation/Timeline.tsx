import { partyLabels } from '@incident/core/forms/content/parties';
import { timelineOf } from '@incident/core/investigation/timeline';
import { problem } from '@incident/core/problems';
import type { Moment } from '@incident/core/records/investigation';
import { addDays } from '@incident/core/time/calendar';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { colors, radius, size, space } from '../../theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { EditorSheet } from '../kit/EditorSheet';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { TextField } from '../kit/TextField';
import { SyncBadge } from '../shared/SyncBadge';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import { DateTimeField } from '../StandardForm/DateTimeField';
import { isClosed, type FileProps, type SheetProps } from './props';
import { captionLine, RowButtons } from './RowButtons';
import { useEditing } from './useEditing';
import { useSheetEditor } from './useSheetEditor';

const DAYS_OF_LEAD_UP = 180;

function MomentSheet({ answers, record, onClose }: SheetProps<Moment>) {
  const t = useText('investigation');
  const field = useText('fields');
  const { id: incidentId, occurredAt } = answers.file.incident;
  const editor = useSheetEditor('moment', record, {
    initial: { incidentId, happenedAt: occurredAt },
    check: ({ happenedAt = '' }) => [
      Date.parse(happenedAt) > Date.now() && problem('in_future', { field: 'happenedAt' }),
    ],
    onClose,
  });
  return (
    <EditorSheet title={t('timeline')} {...editor.sheet}>
      <RestoredNotice editor={editor} />
      <DateTimeField
        label={field('happenedAt')}
        likely={{ from: addDays(answers.day, -DAYS_OF_LEAD_UP), to: answers.today }}
        {...editor.pickedOf('happenedAt')}
      />
      <TextField multiline label={field('moment.text')} {...editor.textOf('text')} />
    </EditorSheet>
  );
}

export function Timeline({ answers }: FileProps) {
  const t = useText('investigation');
  const language = useLanguage();
  const dates = useDates();
  const { file } = answers;
  const { open, sheet } = useEditing(file.moments);
  const entries = timelineOf(file);
  return (
    <Card title={t('timeline')} testID="timeline">
      <View>
        {entries.map(({ id, at, moment, notice }, index) => {
          const isIncident = !moment && !notice;
          const known = notice
            ? t('notified', { party: partyLabels[notice.party][language] })
            : t('theIncident', { title: file.incident.title });
          return (
            <Row key={id} align="stretch" gap="md">
              <View style={styles.rail}>
                <View style={[styles.dot, isIncident && styles.incident]} />
                {index < entries.length - 1 && <View style={styles.line} />}
              </View>
              <Stack gap="xxs" grow style={styles.entry}>
                <Row justify="space-between" style={captionLine}>
                  <AppText variant="caption">
                    {isIncident ? dates.occurred(file.incident) : dates.full(at)}
                  </AppText>
                  {moment && !isClosed(answers) && (
                    <RowButtons
                      inCaption
                      name={dates.full(at)}
                      onEdit={() => open(id)}
                      removal={[{ entity: 'moment', recordId: id, op: 'delete' }]}
                    />
                  )}
                </Row>
                <AppText variant={isIncident ? 'strong' : 'body'} selectable>
                  {moment?.text ?? known}
                </AppText>
                {moment && <SyncBadge entity="moment" id={id} />}
              </Stack>
            </Row>
          );
        })}
      </View>
      {!isClosed(answers) && (
        <>
          {!file.moments?.length && <AppText variant="caption">{t('timelineHint')}</AppText>}
          <PillButton variant="secondary" icon="add" label={t('addMoment')} onPress={() => open()} />
        </>
      )}
      {sheet && <MomentSheet answers={answers} {...sheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center', paddingTop: space.xs },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.pill, backgroundColor: colors.primary },
  incident: { backgroundColor: colors.danger },
  line: { flex: 1, width: size.outline, marginTop: space.xs, backgroundColor: colors.fieldBorder },
  entry: { paddingBottom: space.lg },
});
