import { fold } from '@incident/core/text/fold';
import { compareText } from '@incident/core/text/order';
import { useState } from 'react';
import { MemberCard } from '../components/Admin/MemberCard';
import { MemberDesk } from '../components/Desk/MemberDesk';
import { AppText } from '../components/kit/AppText';
import { PillButton } from '../components/kit/PillButton';
import { Screen } from '../components/shared/Screen';
import { SearchField } from '../components/kit/SearchField';
import { useWide } from '../hooks/useWide';
import { useText } from '../i18n/useText';
import type { ScreenProps } from '../navigation/screenProps';
import { useMe, useRecords } from '../store/records';

const MOST_SHOWN = 50;

export function Members({ navigation }: ScreenProps) {
  const t = useText('admin');
  const common = useText('common');
  const me = useMe();
  const wide = useWide();
  const [query, setQuery] = useState('');
  const found = useRecords('member')
    .filter(({ former, name, email }) => !former && fold(`${name} ${email}`).includes(fold(query)))
    .sort((a, b) => compareText(a.name, b.name));
  const invite = (
    <PillButton icon="person-add-outline" label={t('invite')} onPress={() => navigation.navigate('Invite')} />
  );

  return (
    <Screen
      title={t('members')}
      width={wide ? 'desk' : 'narrow'}
      scroll={!wide}
      actions={wide && invite}
      pinned={<SearchField label={t('searchMembers')} value={query} onChangeText={setQuery} />}
      footer={!wide && invite}
    >
      {wide ? (
        <MemberDesk members={found} query={query} />
      ) : (
        <>
          {found.slice(0, MOST_SHOWN).map((member) => (
            <MemberCard key={member.uid} member={member} isMe={member.uid === me.uid} />
          ))}
          {found.length === 0 && <AppText align="center">{common('nothingFound')}</AppText>}
          {found.length > MOST_SHOWN && <AppText align="center">{common('searchForMore')}</AppText>}
        </>
      )}
    </Screen>
  );
}
