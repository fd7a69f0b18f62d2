import { useText } from '../../../i18n/useText';
import { Notice } from '../../kit/Notice';

/** Says why an editor that was just opened is not empty. */
export function RestoredNotice({ editor }: { editor: { isRestored: boolean; startOver: () => void } }) {
  const t = useText('editor');
  if (!editor.isRestored) return null;
  return (
    <Notice
      tone="warning"
      icon="create-outline"
      text={t('restored')}
      action={{ label: t('startOver'), onPress: editor.startOver }}
    />
  );
}
