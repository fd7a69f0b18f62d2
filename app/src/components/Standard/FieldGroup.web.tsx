import type { ReactNode } from 'react';

/** On each keystroke Chromium visits every control of the field's form, or without one, of the whole page. */
export function FieldGroup({ children }: { children: ReactNode }) {
  return (
    <form style={{ display: 'contents' }} onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
}
