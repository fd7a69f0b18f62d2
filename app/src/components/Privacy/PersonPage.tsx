import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { AppText } from '../kit/AppText';
import { confirm } from '../kit/confirm';
import { EmptyState } from '../kit/EmptyState';
import { Loading } from '../kit/Loading';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Stack } from '../kit/Stack';
import { FetchError } from '../shared/FetchError';
import { Screen } from '../shared/Screen';
import { FindingsCard } from './FindingsCard';
import { usePersonRequest } from './usePersonRequest';

export function PersonPage({ name, onBack }: { name: string; onBack: () => void }) {
  const t = useText('privacy');
  const me = useMe();
  const request = usePersonRequest(name);
  const { found, chosen, hasErased, failure } = request;
  const [exporting, erasing] = [useAttempt(), useAttempt()];
  const [objection, setObjection] = useState<string>();
  const items = found?.items ?? [];
  const picked = items.filter(({ key }) => chosen.has(key));
  const error = objection ?? erasing.error ?? exporting.error;

  function objects(isErasing: boolean): boolean {
    const isMe = isErasing && picked.some(({ what, key }) => what === 'member' && key.includes(me.uid));
    const reason = picked.length === 0 ? t('chooseFirst') : isMe ? t('yourself') : undefined;
    setObjection(reason);
    return reason !== undefined;
  }

  async function erase() {
    if (!found || objects(true)) return;
    const has = (kind: string) => picked.some(({ what }) => what === kind);
    const text = [
      t('eraseEffect', { count: picked.length }),
      has('member') && t('eraseAccount'),
      has('file') && t('eraseFile'),
    ];
    const question = { title: t('eraseQuestion', { name }), text: text.filter(Boolean).join(' ') };
    if (await confirm({ ...question, confirmLabel: t('erase'), danger: true }))
      await erasing.run(() => request.erase(found));
  }

  const footer = items.length > 0 && (
    <Stack gap="sm">
      {error && <Notice tone="danger" text={error} />}
      {!hasErased && (
        <PillButton
          variant="secondary"
          icon="download-outline"
          label={t('export')}
          busy={exporting.busy}
          onPress={() => objects(false) || exporting.run(() => request.export(t('reportKicker')))}
        />
      )}
      <PillButton variant="danger" label={t('erase')} busy={erasing.busy} onPress={erase} />
    </Stack>
  );
  const choice = { chosen, onChoose: request.choose };

  return (
    <Screen title={t('title')} width="narrow" onBack={onBack} footer={footer || undefined}>
      <AppText variant="title" role="heading" aria-level={2}>
        {name}
      </AppText>
      <FetchError of={failure} />
      {!found && !failure.error && <Loading />}
      {hasErased && <Notice tone="success" text={t('erased')} />}
      {found?.more && <Notice tone="warning" text={t('more')} />}
      {found && !found.more && items.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('nothingTitle')}
          text={t(hasErased ? 'nothingLeft' : 'nothing')}
        />
      )}
      <FindingsCard
        title={t('identity')}
        hint={t('identityHint')}
        findings={items.filter(({ what }) => what !== 'text')}
        {...choice}
      />
      <FindingsCard
        title={t(hasErased ? 'textsLeft' : 'texts')}
        hint={t('textsHint')}
        findings={items.filter(({ what }) => what === 'text')}
        {...choice}
      />
      {found && <AppText variant="caption">{t('notSearched')}</AppText>}
    </Screen>
  );
}
