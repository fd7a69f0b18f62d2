import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Notice } from '../kit/Notice';
import { Stack } from '../kit/Stack';
import { Toggle } from '../kit/Toggle';
import type { useIntegrationsOf } from './useIntegrationsOf';

/** What becomes of the things that an admin made, when they stop being one. */
export function IntegrationsLeft({ of }: { of: ReturnType<typeof useIntegrationsOf> }) {
  const t = useText('members');
  const { member, isAdmin, items, hasFailed, choose } = of;
  if (!isAdmin) return null;
  return (
    <>
      <AppText>{t('invitesEnd')}</AppText>
      {hasFailed && <Notice tone="warning" text={t('notChecked')} />}
      {items.length > 0 && (
        <Stack gap="sm">
          <AppText variant="label">{t('integrations')}</AppText>
          {items.map(({ path, title, kind, isChosen }) => (
            <Toggle
              key={path}
              label={t('revoke', { title })}
              hint={t(kind, { name: member.name })}
              value={isChosen}
              onChange={(value) => choose(path, value)}
            />
          ))}
          <AppText variant="caption">{t('integrationsHint')}</AppText>
        </Stack>
      )}
    </>
  );
}
