import { memberName, writerName } from '@incident/core/records/member';
import { compareText } from '@incident/core/text/order';
import { useMemo } from 'react';
import type { Option } from '../components/kit/option';
import { useLanguage } from '../i18n/language';
import { useRecord, useRecords } from '../store/records';

export function useMemberName(uid: string): string {
  return writerName(uid, useRecord('member', uid), useLanguage());
}

/** The active members by name, and `chosen` even if they left. Filters ask for the deactivated ones too. */
export function useMemberOptions(chosen: string | undefined, { inactive = false } = {}): Option[] {
  const members = useRecords('member');
  const language = useLanguage();
  return useMemo(
    () =>
      members
        .filter(({ uid, active, former }) => uid === chosen || (!former && (active || inactive)))
        .map((member) => ({ value: member.uid, label: memberName(member, language) }))
        .sort((a, b) => compareText(a.label, b.label)),
    [members, language, chosen, inactive],
  );
}
