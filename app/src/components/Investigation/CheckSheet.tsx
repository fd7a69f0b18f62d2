import type { Action } from '@incident/core/records/action';
import { effectLabels } from '@incident/core/text/vocabulary';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { ChoiceChips } from '../kit/ChoiceChips';
import { EditorSheet } from '../kit/EditorSheet';
import { TextField } from '../kit/TextField';
import { RestoredNotice } from '../shared/typing/RestoredNotice';
import { useSheetEditor } from './useSheetEditor';

/** Whether one measure worked. */
export function CheckSheet({ action, onClose }: { action: Action; onClose: () => void }) {
  const t = useText('investigation');
  const field = useText('fields');
  const format = useFormat();
  const editor = useSheetEditor('action', action, { initial: {}, subject: `${action.id}/effect`, onClose });
  return (
    <EditorSheet title={t('check')} {...editor.sheet}>
      <RestoredNotice editor={editor} />
      <AppText variant="strong">{action.title}</AppText>
      <ChoiceChips
        label={field('effect')}
        options={format.options(effectLabels)}
        value={editor.values.effect}
        onChange={(effect) => editor.set({ effect })}
        onClear={() => editor.set({ effect: undefined })}
      />
      <TextField multiline label={field('effectNote')} {...editor.textOf('effectNote')} />
    </EditorSheet>
  );
}
