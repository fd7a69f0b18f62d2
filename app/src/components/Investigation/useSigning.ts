import type { CaseFile } from '@incident/core/forms/caseFile';
import { signatureOf } from '@incident/core/investigation/signoffs';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { save, useMe } from '../../store/records';
import { confirm } from '../kit/confirm';

/** Signs the file as the screen showed it when the button was pressed. */
export function useSigning(file: CaseFile) {
  const t = useText('investigation');
  const me = useMe();
  const { run, error } = useAttempt();
  async function sign(recordId: string): Promise<void> {
    const question = {
      title: t('signQuestion', { name: me.name }),
      text: t('signHint'),
      confirmLabel: t('sign'),
    };
    if (!(await confirm(question))) return;
    const fields = { incidentId: file.incident.id, ownerUid: me.uid, ...signatureOf(file, me) };
    await run(() => save({ entity: 'signoff', recordId, fields }));
  }
  return { sign, error };
}
