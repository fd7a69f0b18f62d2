import { describeSignoff, signoffsOf } from '@incident/core/investigation/signoffs';
import { can } from '@incident/core/rules/permissions';
import { useState } from 'react';
import { useMemberName } from '../../hooks/useMembers';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { useCaseAnswers } from '../../store/forms';
import { useMe, useSyncState } from '../../store/records';
import { Notice } from '../kit/Notice';
import type { TabProps } from '../shared/tabProps';
import { DeclineSheet } from './DeclineSheet';
import { useSigning } from './useSigning';

/** The signed-in member's own part in the sign-off, whatever their role. */
export function SignRequest({ incident }: TabProps) {
  const t = useText('investigation');
  const list = useText('list');
  const me = useMe();
  const language = useLanguage();
  const { file, library } = useCaseAnswers(incident);
  const { sign, error } = useSigning(file);
  const own = signoffsOf(file).findLast(({ signoff }) => signoff.ownerUid === me.uid);
  const asker = useMemberName(own?.signoff.authorUid ?? me.uid);
  const isSent = useSyncState('signoff', own?.signoff.id ?? '') === 'synced';
  const [isDeclining, setIsDeclining] = useState(false);
  if (!own) return null;
  const onSign = () => sign(own.signoff.id);
  if (own.state !== 'asked') {
    const lines = [
      ...describeSignoff(own, language, library.settings.timeZone),
      ...(isSent ? [] : [list('notSent')]),
    ];
    const tone = own.state === 'signed' && isSent ? 'success' : 'warning';
    return (
      <Notice
        testID="sign-request"
        tone={tone}
        icon="ribbon-outline"
        title={t('yourSignoff')}
        text={error ?? lines.join('\n')}
        action={own.state === 'declined' ? { label: t('signAfterAll'), onPress: onSign } : undefined}
      />
    );
  }
  return (
    <>
      <Notice
        testID="sign-request"
        tone={error ? 'danger' : 'info'}
        icon="ribbon-outline"
        title={t('request', { name: asker })}
        text={error ?? t(can(me, 'seeInjuries') ? 'requestWhole' : 'requestPart')}
        action={[
          { label: t('sign'), onPress: onSign },
          { label: t('decline'), onPress: () => setIsDeclining(true) },
        ]}
      />
      {isDeclining && (
        <DeclineSheet signoff={own.signoff} asker={asker} onClose={() => setIsDeclining(false)} />
      )}
    </>
  );
}
