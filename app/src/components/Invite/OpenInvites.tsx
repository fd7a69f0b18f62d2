import type { Invite } from '@incident/core/accounts/protocol';
import { roleLabels } from '@incident/core/text/vocabulary';
import { useFetched } from '../../api/useFetched';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { Card } from '../kit/Card';
import { RoundButton } from '../kit/RoundButton';
import { RevocableRow } from '../shared/RevocableRow';

/** A code that a crew has seen must be found again, to show it once more or to end it. */
export function OpenInvites({ onShow }: { onShow: (invite: Invite) => void }) {
  const t = useText('invite');
  const format = useFormat();
  const { data, reload } = useFetched<{ items: Invite[] }>('/invites');
  const open = data?.items.filter(({ uses, joined }) => joined < uses) ?? [];
  if (open.length === 0) return null;
  return (
    <Card title={t('open')} gap="xs">
      {open.map((invite) => {
        const { code, role, uses, joined, expiresAt } = invite;
        return (
          <RevocableRow
            key={code}
            title={code}
            subtitle={t('joined', {
              role: format.phrase(roleLabels[role]),
              joined,
              uses,
              date: format.date(expiresAt),
            })}
            path={`/invites/${code}`}
            question={{ title: t('revokeQuestion', { code }), text: t('revokeEffect') }}
            onRevoked={reload}
          >
            <RoundButton
              variant="plain"
              icon="qr-code-outline"
              label={t('show', { code })}
              onPress={() => onShow(invite)}
            />
          </RevocableRow>
        );
      })}
    </Card>
  );
}
