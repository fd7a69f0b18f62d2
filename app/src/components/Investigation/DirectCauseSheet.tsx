import { answerEdit } from '@incident/core/forms/answerEdits';
import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { useKept } from '../../store/kept';
import { save } from '../../store/records';
import { EditorSheet } from '../kit/EditorSheet';
import { TextField } from '../kit/TextField';
import type { FileProps } from './props';

/** Edits the form's own answer. */
export function DirectCauseSheet({ answers, onClose }: FileProps & { onClose: () => void }) {
  const t = useText('investigation');
  const question = useText('questions');
  const attempt = useAttempt();
  const { id, version } = answers.file.incident;
  const [base] = useState(version);
  const [typed, setTyped] = useKept<string>(`directCause/${id}`);

  function close(): void {
    setTyped(undefined);
    onClose();
  }

  async function store(): Promise<void> {
    if (typed !== undefined) await save({ ...answerEdit(answers, 'directCause', typed), base });
    close();
  }

  return (
    <EditorSheet
      title={t('directCause')}
      edited={typed !== undefined}
      busy={attempt.busy}
      error={attempt.error}
      onSave={() => attempt.run(store)}
      onClose={close}
    >
      <TextField
        multiline
        label={question('directCause.help')}
        value={typed ?? answers.text('directCause') ?? ''}
        onChangeText={setTyped}
      />
    </EditorSheet>
  );
}
