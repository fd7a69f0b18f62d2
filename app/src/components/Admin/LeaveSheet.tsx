import type { Member } from '@incident/core/records/member';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { AppText } from '../kit/AppText';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';
import { Sheet } from '../kit/Sheet';
import { IntegrationsLeft } from './IntegrationsLeft';
import { useIntegrationsOf } from './useIntegrationsOf';

type Props = {
  member: Member;
  title: string;
  text: string;
  confirmLabel: string;
  /** Gets the step that revokes the chosen keys and webhooks, to take once it knows that the member may go. */
  onConfirm: (revokeChosen: () => Promise<unknown>) => Promise<void>;
  onClose: () => void;
};

/** Asks before a member is deactivated, or deletes their account. */
export function LeaveSheet({ member, title, text, confirmLabel, onConfirm, onClose }: Props) {
  const common = useText('common');
  const integrations = useIntegrationsOf(member);
  const { run, busy, error } = useAttempt();
  const footer = (
    <>
      {error && <Notice tone="danger" text={error} />}
      <PillButton
        variant="danger"
        label={confirmLabel}
        busy={busy}
        disabled={integrations.isLoading}
        onPress={() => run(() => onConfirm(integrations.revokeChosen).then(onClose))}
      />
      <PillButton variant="text" label={common('cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet {...{ title, footer, onClose }}>
      <AppText>{text}</AppText>
      <IntegrationsLeft of={integrations} />
    </Sheet>
  );
}
