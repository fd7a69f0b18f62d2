import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useAttempt } from '../../hooks/useAttempt';
import { useText } from '../../i18n/useText';
import { confirm } from '../kit/confirm';
import { ListRow } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { PillButton } from '../kit/PillButton';

type Props = {
  title: string;
  subtitle: string;
  /** Its address in the API. */
  path: string;
  question: { title: string; text?: string };
  onRevoked: () => Promise<void>;
  /** Another button, before the one that revokes. */
  children?: ReactNode;
};

/** Something that gives outsiders access: a link or a key. */
export function RevocableRow({ title, subtitle, path, question, onRevoked, children }: Props) {
  const label = useText('share')('revoke');
  const { run, busy, error } = useAttempt();

  async function revoke() {
    if (await confirm({ ...question, confirmLabel: label, danger: true })) {
      await run(() => api.delete(path).then(onRevoked));
    }
  }

  const button = (
    <PillButton
      variant="dangerText"
      label={label}
      accessibilityLabel={`${label}: ${title}`}
      busy={busy}
      onPress={revoke}
    />
  );
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <>
            {children}
            {button}
          </>
        }
      />
      {error && <Notice tone="danger" text={error} />}
    </>
  );
}
