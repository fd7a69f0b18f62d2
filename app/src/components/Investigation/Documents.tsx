import { oldestFirst } from '@incident/core/investigation/timeline';
import { problem } from '@incident/core/problems';
import type { CaseDocument } from '@incident/core/records/investigation';
import { documentTypeLabels } from '@incident/core/text/vocabulary';
import { useDates } from '../../hooks/useDates';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { ChoiceChips } from '../kit/ChoiceChips';
import { EditorSheet } from '../kit/EditorSheet';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Stack } from '../kit/Stack';
import { TextField } from '../kit/TextField';
import { AttachmentField } from '../shared/AttachmentField';
import { AttachmentLink } from '../shared/AttachmentLink';
import { SyncBadge } from '../shared/SyncBadge';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import { isClosed, type FileProps, type SheetProps } from './props';
import { RowButtons } from './RowButtons';
import { useEditing } from './useEditing';
import { useSheetEditor } from './useSheetEditor';

function DocumentSheet({ answers, record, onClose }: SheetProps<CaseDocument>) {
  const t = useText('investigation');
  const field = useText('fields');
  const format = useFormat();
  const editor = useSheetEditor('document', record, {
    initial: { incidentId: answers.file.incident.id },
    check: ({ attachmentPath }) => [!attachmentPath && problem('required', { field: 'attachmentName' })],
    onClose,
  });
  return (
    <EditorSheet title={t('document')} {...editor.sheet}>
      <RestoredNotice editor={editor} />
      <ChoiceChips
        label={field('documentType')}
        options={format.options(documentTypeLabels)}
        value={editor.values.documentType}
        error={editor.errorFor('documentType')}
        onChange={(documentType) => editor.set({ documentType })}
      />
      <AttachmentField
        name={editor.values.attachmentName}
        error={editor.errorFor('attachmentName')}
        onChange={editor.set}
      />
      <TextField label={t('documentTitle')} {...editor.textOf('title')} />
    </EditorSheet>
  );
}

export function Documents({ answers }: FileProps) {
  const t = useText('investigation');
  const { language } = useFormat();
  const dates = useDates();
  const documents = oldestFirst(answers.file.documents);
  const { open, sheet } = useEditing(documents);
  return (
    <Card title={t('documents')} testID="documents">
      {documents.map(({ id, documentType, title, attachmentPath, attachmentName, createdAt }) => {
        const type = documentTypeLabels[documentType][language];
        const isOpen = !isClosed(answers);
        return (
          <Stack key={id} gap="xs">
            <ListRow
              icon="document-text-outline"
              title={title ?? type}
              subtitle={[title && type, dates.date(dates.dayOf(createdAt))].filter(Boolean).join(' · ')}
              trailing={
                (isOpen || !attachmentPath) && (
                  <RowButtons
                    name={title ?? type}
                    onEdit={() => open(id)}
                    removal={isOpen ? [{ entity: 'document', recordId: id, op: 'delete' }] : undefined}
                  />
                )
              }
            />
            {attachmentPath ? (
              <AttachmentLink path={attachmentPath} name={attachmentName ?? type} />
            ) : (
              <Notice tone="warning" text={t('noFile')} />
            )}
            <SyncBadge entity="document" id={id} />
          </Stack>
        );
      })}
      {!documents.length && <AppText variant="caption">{t('documentsHint')}</AppText>}
      <PillButton variant="secondary" icon="add" label={t('addDocument')} onPress={() => open()} />
      {sheet && <DocumentSheet answers={answers} {...sheet} />}
    </Card>
  );
}
