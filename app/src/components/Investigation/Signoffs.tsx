import {
  describeSignoff,
  enteredSignoff,
  signoffsOf,
  type SignoffState,
} from '@incident/core/investigation/signoffs';
import { memberName } from '@incident/core/records/member';
import { actorOf } from '@incident/core/rules/members';
import { can } from '@incident/core/rules/permissions';
import { newId } from '../../device/ids';
import { useAttempt } from '../../hooks/useAttempt';
import { useDates } from '../../hooks/useDates';
import { useMemberOptions } from '../../hooks/useMembers';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { currentRecords, save, useMe } from '../../store/records';
import { confirm } from '../kit/confirm';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { RoundButton } from '../kit/RoundButton';
import { SelectField } from '../kit/SelectField';
import { Stack } from '../kit/Stack';
import { SyncBadge } from '../shared/SyncBadge';
import { useRemoval } from '../StandardForm/useRemoval';
import type { FileProps } from './props';
import { useSigning } from './useSigning';

const icons = {
  asked: 'hourglass-outline',
  declined: 'close-circle-outline',
  signed: 'checkmark-circle-outline',
  changed: 'warning-outline',
} as const;

/** Who was asked and who signed, on the Investigation tab and under the form's "Seen by management". */
export function Signoffs({ answers }: FileProps) {
  const t = useText('investigation');
  const language = useLanguage();
  const dates = useDates();
  const me = useMe();
  const attempt = useAttempt();
  const signing = useSigning(answers.file);
  const withdrawal = useRemoval('signoff', t('withdrawQuestion'), t('withdrawHint'));
  const { file, library } = answers;
  const states = signoffsOf(file);
  const entered = enteredSignoff(file);
  const has = (uid: string, wanted: SignoffState['state']) =>
    states.some(({ signoff, state }) => signoff.ownerUid === uid && state === wanted);
  const candidates = useMemberOptions(undefined).filter(
    ({ value }) => !has(value, 'asked') && !has(value, 'signed'),
  );
  const nameOf = (uid: string) => memberName(currentRecords().get('member', uid), language);
  const error = attempt.error ?? signing.error ?? withdrawal.error;

  async function ask(ownerUid: string): Promise<void> {
    if (ownerUid === me.uid) return signing.sign(newId());
    const [name, signer] = [nameOf(ownerUid), currentRecords().get('member', ownerUid)];
    const text = t(signer && can(actorOf(signer), 'seeInjuries') ? 'askWhole' : 'askPart', { name });
    if (!(await confirm({ title: t('askQuestion', { name }), text, confirmLabel: t('askToSign') }))) return;
    await attempt.run(() =>
      save({ entity: 'signoff', recordId: newId(), fields: { incidentId: file.incident.id, ownerUid } }),
    );
  }

  return (
    <Stack gap="sm" testID="signoffs">
      {entered && (
        <ListRow
          icon="create-outline"
          title={nameOf(entered.uid)}
          subtitle={[t('entered'), entered.on && dates.date(entered.on)].filter(Boolean).join(' · ')}
        />
      )}
      {states.map((one) => {
        const { id, ownerUid } = one.signoff;
        const name = nameOf(ownerUid);
        return (
          <Stack key={id} gap="xs">
            <ListRow
              icon={icons[one.state]}
              title={name}
              subtitle={describeSignoff(one, language, library.settings.timeZone).join('\n')}
              trailing={
                one.state === 'asked' && (
                  <RoundButton
                    variant="plain"
                    icon="close"
                    label={t('withdraw', { name })}
                    onPress={() => withdrawal.remove(id)}
                  />
                )
              }
            />
            <SyncBadge entity="signoff" id={id} />
            {one.state === 'asked' && ownerUid === me.uid && (
              <PillButton label={t('sign')} onPress={() => signing.sign(id)} />
            )}
            {(one.state === 'changed' || one.state === 'declined') &&
              candidates.some(({ value }) => value === ownerUid) && (
                <PillButton
                  variant="secondary"
                  label={
                    ownerUid === me.uid
                      ? t(one.signoff.signed ? 'signAgain' : 'signAfterAll')
                      : t('askAgain', { name })
                  }
                  onPress={() => ask(ownerUid)}
                />
              )}
          </Stack>
        );
      })}
      {error && <Notice tone="danger" text={error} />}
      {file.incident.status !== 'draft' && (
        <SelectField
          label={t('askToSign')}
          hint={t('signoffHint')}
          options={candidates}
          value={undefined}
          onChange={ask}
        />
      )}
    </Stack>
  );
}
