import { useState, type ReactNode } from 'react';
import { useText } from '../../i18n/useText';
import { CopyField } from './CopyField';
import { Notice } from './Notice';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  /** Something was entered, so closing asks first. */
  edited: boolean;
  busy: boolean;
  /** A failure that no field shows. */
  error: string | undefined;
  /** Takes the editor's place once there is a value. It is the same sheet, as iOS opens none while one closes. */
  secret?: { label: string; value: string | undefined };
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
};

export function EditorSheet({ title, edited, busy, error, secret, onSave, onClose, children }: Props) {
  const t = useText('integrations');
  const common = useText('common');
  const editorText = useText('editor');
  const [leaving, setLeaving] = useState(false);
  const [tries, setTries] = useState(0);
  function save() {
    setTries(tries + 1);
    onSave();
  }
  if (secret?.value) {
    return (
      <Sheet
        sticky
        title={title}
        onClose={onClose}
        footer={<PillButton label={common('done')} onPress={onClose} />}
      >
        <Notice tone="warning" text={t('shownOnce')} />
        <CopyField label={secret.label} value={secret.value} />
      </Sheet>
    );
  }
  // Asked in the sheet itself: iOS shows no second modal beside it.
  const footer = leaving ? (
    <>
      <Notice tone="warning" text={editorText('leave')} />
      <PillButton variant="danger" label={editorText('discard')} onPress={onClose} />
      <PillButton variant="text" label={editorText('stay')} onPress={() => setLeaving(false)} />
    </>
  ) : (
    <>
      {error && <Notice tone="danger" text={error} />}
      <PillButton label={common('save')} busy={busy} onPress={save} />
    </>
  );
  return (
    <Sheet {...{ title, footer, tries }} onClose={edited ? () => setLeaving(!leaving) : onClose}>
      {children}
    </Sheet>
  );
}
