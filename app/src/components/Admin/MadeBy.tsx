import { isActiveAdmin } from '@incident/core/rules/members';
import { memberName } from '@incident/core/records/member';
import { useFormat } from '../../i18n/useFormat';
import { useText } from '../../i18n/useText';
import { useRecord } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Notice } from '../kit/Notice';

/** Who made a key or a webhook, and so may have a copy of its secret. */
export function MadeBy({ uid }: { uid: string | undefined }) {
  const t = useText('members');
  const { language } = useFormat();
  const maker = useRecord('member', uid);
  if (!maker) return null;
  const name = memberName(maker, language);
  return isActiveAdmin(maker) ? (
    <AppText variant="caption">{t('madeBy', { name })}</AppText>
  ) : (
    <Notice tone="warning" text={t('madeByFormerAdmin', { name })} />
  );
}
