import type { ResetLink } from '@incident/core/accounts/passwords';
import type { Member } from '@incident/core/records/member';
import { useState } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useDates } from '../../hooks/useDates';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { CopyField } from '../kit/CopyField';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';

export function ResetLinkSheet({ member: { uid, name }, onClose }: { member: Member; onClose: () => void }) {
  const t = useText('myAccount');
  const common = useText('common');
  const invite = useText('invite');
  const dates = useDates();
  const [link, setLink] = useState<ResetLink>();
  const { run, busy, error } = useAttempt();
  const make = () => run(async () => setLink((await api.post<ResetLink>(`/members/${uid}/reset-link`)).data));

  const footer = (
    <PillButton label={link ? common('done') : t('makeLink')} busy={busy} onPress={link ? onClose : make} />
  );
  return (
    <Sheet sticky={!!link} title={t('resetPassword')} {...{ onClose, footer }}>
      <AppText>
        {link ? t('passOn', { name, until: dates.full(link.expiresAt) }) : t('resetLinkEffect', { name })}
      </AppText>
      {link && <CopyField label={t('resetLink')} value={link.url} />}
      {link?.localOnly && (
        <Notice tone="warning" title={invite('localOnly')} text={invite('localOnlyHint')} />
      )}
      {error && <Notice tone="danger" text={error} />}
    </Sheet>
  );
}
