import { Notice } from './Notice';
import { PillButton } from './PillButton';

type Props = { label: string; error: string | undefined; busy: boolean; onSave: () => void };

/** The footer of an editor. */
export function SaveBar({ label, error, busy, onSave }: Props) {
  return (
    <>
      {error && <Notice tone="danger" text={error} />}
      <PillButton label={label} busy={busy} onPress={onSave} />
    </>
  );
}
