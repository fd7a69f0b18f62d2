import type { Member } from '@incident/core/records/member';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { syncNow } from '../../store/sync';
import { Badge } from '../kit/Badge';
import { confirm } from '../kit/confirm';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';

export function MemberTwoFactor({ member, isMe }: { member: Member; isMe: boolean }) {
  const t = useText('twoFactor');
  const { run, busy, error } = useAttempt();
  const { uid, name, twoFactor, awaitsTwoFactor } = member;

  async function clear() {
    const question = { title: t('clearQuestion', { name }), text: t('clearEffect') };
    if (await confirm({ ...question, confirmLabel: t('clear'), danger: true }))
      await run(() => api.delete(`/members/${uid}/two-factor`).then(syncNow));
  }

  if (!twoFactor && !awaitsTwoFactor) return null;
  return (
    <>
      <Row wrap justify="space-between">
        <Badge
          tone={twoFactor ? 'success' : 'warning'}
          icon={twoFactor ? 'shield-checkmark-outline' : 'warning-outline'}
          label={t(twoFactor ? 'has' : 'awaits')}
        />
        {twoFactor && !isMe && (
          <PillButton
            variant="text"
            label={t('clearShort')}
            accessibilityLabel={`${t('clear')}: ${name}`}
            busy={busy}
            onPress={clear}
          />
        )}
      </Row>
      {error && <Notice tone="danger" text={error} />}
    </>
  );
}
