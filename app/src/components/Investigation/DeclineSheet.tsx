import { problem } from '@incident/core/problems';
import type { Signoff } from '@incident/core/records/investigation';
import { useText } from '../../i18n/useText';
import { EditorSheet } from '../kit/EditorSheet';
import { TextField } from '../kit/TextField';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import { useSheetEditor } from './useSheetEditor';

type Props = { signoff: Signoff; asker: string; onClose: () => void };

export function DeclineSheet({ signoff, asker, onClose }: Props) {
  const t = useText('investigation');
  const field = useText('fields');
  const editor = useSheetEditor('signoff', signoff, {
    initial: {},
    check: ({ declineReason }) => [!declineReason?.trim() && problem('required', { field: 'declineReason' })],
    onClose,
  });
  return (
    <EditorSheet title={t('declineTitle')} {...editor.sheet}>
      <RestoredNotice editor={editor} />
      <TextField
        multiline
        label={field('declineReason')}
        hint={t('declineHint', { name: asker })}
        {...editor.textOf('declineReason')}
      />
    </EditorSheet>
  );
}
