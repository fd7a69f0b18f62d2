import type { Poster } from '@incident/core/posters/protocol';
import type { Site } from '@incident/core/records/site';
import { languageCodes, locales, type LanguageCode } from '@incident/core/text/languages';
import { useState } from 'react';
import { api } from '../../api/client';
import { download } from '../../api/download';
import { useAttempt } from '../../hooks/useAttempt';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { syncNow } from '../../store/sync';
import { QrCode } from '../Invite/QrCode';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { ChoiceChips } from '../kit/ChoiceChips';
import { confirm } from '../kit/confirm';
import { CopyField } from '../kit/CopyField';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Row } from '../kit/Row';
import { Stack } from '../kit/Stack';

type Props = { site: Site; poster?: Poster; onChanged: () => Promise<void> };

export function PosterCard({ site, poster, onChanged }: Props) {
  const t = useText('posters');
  const dates = useDates();
  const [language, setLanguage] = useState<LanguageCode>(useLanguage());
  const { run, busy, error } = useAttempt();

  // Also after a failure: the server may have done it, or another admin may have been first.
  const change = (call: () => Promise<unknown>) => run(() => call().finally(onChanged));
  const make = () =>
    change(async () => {
      // A site that was just added may not have been sent yet.
      if (!site.version) await syncNow();
      await api.post('/posters', { siteId: site.id, replaces: poster?.id });
    });

  async function confirmed(verb: 'replace' | 'withdraw', act: () => unknown) {
    const title = t(`${verb}Question`, { site: site.name });
    if (await confirm({ title, text: t(`${verb}Effect`), confirmLabel: t(verb), danger: true })) act();
  }

  const failure = error && <Notice tone="danger" text={error} />;
  if (!poster) {
    return (
      <Card title={site.name}>
        <AppText>{t('none')}</AppText>
        {failure}
        <PillButton
          variant="secondary"
          icon="qr-code-outline"
          label={t('make')}
          accessibilityLabel={`${t('make')}: ${site.name}`}
          busy={busy}
          onPress={make}
        />
      </Card>
    );
  }

  const path = `/posters/${poster.id}`;
  return (
    <Card title={site.name}>
      {poster.fullUntil && <Notice tone="danger" text={t('full', { time: dates.full(poster.fullUntil) })} />}
      <Stack align="center" gap="none">
        <QrCode text={poster.url} label={t('qr', { site: site.name })} />
        <AppText variant="caption">{t('made', { date: dates.date(poster.createdAt) })}</AppText>
      </Stack>
      <CopyField label={t('link')} value={poster.url} />
      <ChoiceChips
        label={t('language')}
        options={languageCodes.map((value) => ({ value, label: locales[value].name }))}
        value={language}
        onChange={setLanguage}
      />
      {failure}
      <PillButton
        icon="print-outline"
        label={t('download')}
        busy={busy}
        onPress={() => run(() => download(`${path}/pdf`, `Poster ${site.name}.pdf`, { language }))}
      />
      <Row wrap justify="space-between">
        {!site.archived && (
          <PillButton variant="text" label={t('replace')} onPress={() => confirmed('replace', make)} />
        )}
        <PillButton
          variant="dangerText"
          label={t('withdraw')}
          onPress={() => confirmed('withdraw', () => change(() => api.delete(path)))}
        />
      </Row>
    </Card>
  );
}
