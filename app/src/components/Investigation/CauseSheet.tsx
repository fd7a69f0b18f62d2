import type { Cause } from '@incident/core/records/investigation';
import { useText } from '../../i18n/useText';
import { EditorSheet } from '../kit/EditorSheet';
import { TextField } from '../kit/TextField';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import { FactorChips } from './FactorChips';
import type { SheetProps } from './props';
import { useSheetEditor } from './useSheetEditor';

/** With `factor`, the new cause describes one that was only ticked. */
export function CauseSheet({ answers, record, factor, onClose }: SheetProps<Cause> & { factor?: string }) {
  const t = useText('investigation');
  const field = useText('fields');
  const incidentId = answers.file.incident.id;
  const editor = useSheetEditor('cause', record, {
    initial: { incidentId, factor },
    subject: factor && `${incidentId}/${factor}`,
    onClose,
  });
  return (
    <EditorSheet title={field('cause.text')} {...editor.sheet}>
      <RestoredNotice editor={editor} />
      <TextField multiline label={t('causeQuestion')} {...editor.textOf('text')} />
      <FactorChips
        value={editor.values.factor}
        error={editor.errorFor('factor')}
        onChange={(chosen) => editor.set({ factor: chosen })}
      />
    </EditorSheet>
  );
}
