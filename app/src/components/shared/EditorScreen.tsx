import type { ComponentProps, ReactNode } from 'react';
import { SaveBar } from '../kit/SaveBar';
import { Screen } from './Screen';
import { RestoredNotice } from './typing/RestoredNotice';

type Props = {
  title: string;
  editor: ComponentProps<typeof RestoredNotice>['editor'] & { busy: boolean; error?: string };
  saveLabel: string;
  /** Shown while the editor has no error of its own. */
  error?: string;
  onSave(): void;
  children: ReactNode;
};

/** The frame of a screen that edits one record. */
export function EditorScreen({ title, editor, saveLabel, error, onSave, children }: Props) {
  const bar = <SaveBar label={saveLabel} error={editor.error ?? error} busy={editor.busy} onSave={onSave} />;
  return (
    <Screen title={title} width="narrow" footer={bar}>
      <RestoredNotice editor={editor} />
      {children}
    </Screen>
  );
}
