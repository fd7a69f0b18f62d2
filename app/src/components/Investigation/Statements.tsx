import { oldestFirst } from '@incident/core/investigation/timeline';
import { problem } from '@incident/core/problems';
import type { Statement } from '@incident/core/records/investigation';
import { useDates } from '../../hooks/useDates';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { EditorSheet } from '../kit/EditorSheet';
import { Field } from '../kit/Field';
import { ListRow } from '../kit/ListRow';
import { PillButton } from '../kit/PillButton';
import { Stack } from '../kit/Stack';
import { TextField } from '../kit/TextField';
import { AttachmentField } from '../shared/AttachmentField';
import { AttachmentLink } from '../shared/AttachmentLink';
import { SyncBadge } from '../shared/SyncBadge';
import { DateField } from '../shared/typing/DateField';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import { isClosed, type FileProps, type SheetProps } from './props';
import { RowButtons } from './RowButtons';
import { useEditing } from './useEditing';
import { useSheetEditor } from './useSheetEditor';

function StatementSheet({ answers: { file, day, today }, record, onClose }: SheetProps<Statement>) {
  const t = useText('investigation');
  const field = useText('fields');
  const editor = useSheetEditor('statement', record, {
    initial: { incidentId: file.incident.id, takenOn: today },
    check: ({ text, attachmentPath, takenOn = day }) => [
      !text?.trim() && !attachmentPath && problem('required', { field: 'text' }),
      takenOn < day && problem('before_incident', { field: 'takenOn' }),
    ],
    onClose,
  });
  return (
    <EditorSheet title={t('statement')} {...editor.sheet}>
      <RestoredNotice editor={editor} />
      <TextField label={field('witnessName')} autoCapitalize="words" {...editor.textOf('witnessName')} />
      <TextField label={field('witnessRole')} {...editor.textOf('witnessRole')} />
      <DateField
        label={field('takenOn')}
        likely={{ from: day, to: today }}
        max={today}
        {...editor.pickedOf('takenOn')}
      />
      <TextField
        multiline
        numberOfLines={6}
        label={field('statement.text')}
        hint={t('statementHint')}
        {...editor.textOf('text')}
      />
      <AttachmentField
        name={editor.values.attachmentName}
        error={editor.errorFor('attachmentName')}
        onChange={editor.set}
      />
    </EditorSheet>
  );
}

export function Statements({ answers }: FileProps) {
  const t = useText('investigation');
  const field = useText('fields');
  const dates = useDates();
  const statements = oldestFirst(answers.file.statements);
  const { open, sheet } = useEditing(statements);
  const named = answers.text('witnesses');
  return (
    <Card title={t('statements')} testID="statements">
      {!!named && (
        <Field label={t('witnessesInForm')}>
          <AppText selectable>{named}</AppText>
        </Field>
      )}
      {statements.map(({ id, witnessName, witnessRole, takenOn, text, attachmentPath, attachmentName }) => (
        <Stack key={id} gap="xs">
          <ListRow
            icon="person-outline"
            title={witnessName}
            subtitle={[witnessRole, dates.date(takenOn)].filter(Boolean).join(' · ')}
            trailing={
              !isClosed(answers) && (
                <RowButtons
                  name={witnessName}
                  onEdit={() => open(id)}
                  removal={[{ entity: 'statement', recordId: id, op: 'delete' }]}
                />
              )
            }
          />
          {!!text && <AppText selectable>{text}</AppText>}
          {attachmentPath && (
            <AttachmentLink path={attachmentPath} name={attachmentName ?? field('attachmentName')} />
          )}
          <SyncBadge entity="statement" id={id} />
        </Stack>
      ))}
      {!statements.length && (
        <AppText variant="caption">{t(isClosed(answers) ? 'none' : 'statementsHint')}</AppText>
      )}
      {!isClosed(answers) && (
        <PillButton variant="secondary" icon="add" label={t('addStatement')} onPress={() => open()} />
      )}
      {sheet && <StatementSheet answers={answers} {...sheet} />}
    </Card>
  );
}
