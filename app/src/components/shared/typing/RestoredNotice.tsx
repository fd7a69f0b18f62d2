import { useText } from '../../../i18n/useText';
import { Notice } from '../../kit/Notice';

/** Says why a form that was just opened is not empty. */
export function RestoredNotice({ form }: { form: { isRestored: boolean; startOver: () => void } }) {
  const t = useText('recordForm');
  if (!form.isRestored) return null;
  return (
    <Notice
      tone="warning"
      icon="create-outline"
      text={t('restored')}
      action={{ label: t('startOver'), onPress: form.startOver }}
    />
  );
}
