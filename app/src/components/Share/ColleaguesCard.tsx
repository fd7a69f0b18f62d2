import { memberName } from '@incident/core/records/member';
import { useAttempt } from '../../hooks/useAttempt';
import { useMemberOptions } from '../../hooks/useMembers';
import { useLanguage } from '../../i18n/language';
import { useText } from '../../i18n/useText';
import { save, useMe, useRecords } from '../../store/records';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import type { TabProps } from '../shared/tabProps';
import { ListRow } from '../kit/ListRow';
import { RoundButton } from '../kit/RoundButton';
import { SelectField } from '../kit/SelectField';
import { SharingUnsent } from './SharingUnsent';

export function ColleaguesCard({ incident }: TabProps) {
  const t = useText('share');
  const language = useLanguage();
  const { run, error } = useAttempt();
  const members = useRecords('member');
  const readers = [useMe().uid, incident.reporterUid, ...incident.sharedWith];
  const candidates = useMemberOptions(undefined).filter(({ value }) => !readers.includes(value));
  const change = (how: 'add' | 'remove', uid: string) =>
    run(() => save({ entity: 'incident', recordId: incident.id, [how]: { sharedWith: [uid] } }));

  return (
    <Card title={t('members')}>
      <AppText variant="caption">{t('membersHint')}</AppText>
      {incident.sharedWith.map((uid) => {
        const name = memberName(
          members.find((member) => member.uid === uid),
          language,
        );
        const stop = (
          <RoundButton
            variant="plain"
            icon="close"
            label={t('stopSharing', { name })}
            onPress={() => change('remove', uid)}
          />
        );
        return <ListRow key={uid} icon="person-outline" title={name} trailing={stop} />;
      })}
      <SharingUnsent incidentId={incident.id} />
      <SelectField
        label={t('addMember')}
        error={error}
        options={candidates}
        disabled={candidates.length === 0}
        value={undefined}
        onChange={(uid) => change('add', uid)}
      />
    </Card>
  );
}
