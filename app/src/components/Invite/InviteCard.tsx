import type { Invite } from '@incident/core/accounts/protocol';
import { roleLabels } from '@incident/core/text/vocabulary';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { space } from '../../theme';
import { SiteNames } from '../Admin/SiteNames';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';
import { toast } from '../kit/toast';
import { QrCode } from './QrCode';
import { ReachNotice } from './ReachNotice';

export function InviteCard({ code, link, localOnly, role, siteIds, expiresAt, uses }: Invite) {
  const t = useText('invite');
  const common = useText('common');
  const format = useFormat();

  async function copy(text: string) {
    if (await setStringAsync(text)) toast(common('copied'));
    else toast(t('copyFailed'), 'error');
  }

  return (
    <Card>
      <Stack align="center" gap="xs">
        <AppText variant="heading" align="center">
          {t(uses > 1 ? 'scanCrew' : 'scan')}
        </AppText>
        <QrCode text={link} label={t('qr')} />
        <AppText variant="figure" selectable style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" align="center" selectable style={styles.link}>
          {link}
        </AppText>
        <AppText variant="caption" align="center">
          {t(uses > 1 ? 'validityCrew' : 'validity', {
            uses,
            role: format.phrase(roleLabels[role]),
            date: format.date(expiresAt),
          })}
        </AppText>
        {siteIds && <SiteNames siteIds={siteIds} align="center" />}
      </Stack>
      <Row wrap style={styles.buttons}>
        <PillButton
          variant="secondary"
          label={t('copyLink')}
          onPress={() => copy(link)}
          style={styles.copy}
        />
        <PillButton
          variant="secondary"
          label={t('copyCode')}
          onPress={() => copy(code)}
          style={styles.copy}
        />
      </Row>
      <ReachNotice link={link} localOnly={localOnly} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: space.xs },
  link: { maxWidth: '100%' },
  buttons: { alignSelf: 'stretch' },
  copy: { flexGrow: 1 },
});
