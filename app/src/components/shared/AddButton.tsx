import { can, type Verb } from '@incident/core/rules/permissions';
import { useWide } from '../../hooks/useWide';
import { useText } from '../../i18n/useText';
import { useMe } from '../../store/records';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import type { TabProps } from './tabProps';

type Props = TabProps & { verb: Verb; label: string; onPress: () => void };

/** Lets those who have the verb add follow-up to an open incident, and otherwise says why not. */
export function AddButton({ incident, verb, label, onPress }: Props) {
  const reason = useText('problems');
  const wide = useWide();
  const { status } = incident;
  if (!can(useMe(), verb, incident) || incident.voidReason) return null;
  if (status === 'closed')
    return <Notice tone="neutral" icon="lock-closed-outline" text={reason('incident_closed')} />;
  if (status === 'draft') return <Notice tone="neutral" text={reason('incident_is_draft')} />;
  return <PillButton icon="add" label={label} onPress={onPress} style={wide && { alignSelf: 'flex-end' }} />;
}
