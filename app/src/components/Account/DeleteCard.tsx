import { useAttempt } from '../../hooks/useAttempt';
import { myAccountText } from '../../i18n/myAccount';
import { useText } from '../../i18n/useText';
import { deleteAccount } from '../../store/session';
import { currentSyncStatus } from '../../store/sync';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { confirm } from '../confirm';
import { Notice } from '../Notice';
import { PillButton } from '../PillButton';
import { toast } from '../toast';

export function DeleteCard() {
  const t = useText(myAccountText);
  const { run, busy, error } = useAttempt();

  async function remove() {
    const count = currentSyncStatus().unsynced.size;
    const text = count ? `${t('unsent', { count })} ${t('forGood')}` : t('forGood');
    if (
      !(await confirm({ title: t('deleteQuestion'), text, confirmLabel: t('deleteForGood'), danger: true }))
    )
      return;
    if (await run(deleteAccount)) toast(t('deleted'));
  }

  return (
    <Card title={t('deleteAccount')}>
      <AppText>{t('deleteEffect')}</AppText>
      {error && <Notice tone="danger" text={error} />}
      <PillButton
        variant="dangerText"
        icon="trash-outline"
        label={t('deleteAccount')}
        busy={busy}
        onPress={remove}
      />
    </Card>
  );
}
