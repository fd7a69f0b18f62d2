import type { CSSProperties, ReactNode } from 'react';
import { size, space } from '../../theme';

const style: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  gap: 'inherit',
  // The browser passes over the sections that are out of view when it lays out and paints a keystroke.
  contentVisibility: 'auto',
  containIntrinsicHeight: `auto ${size.narrow}px`,
  // That also clips, so focus rings get room.
  padding: space.sm,
  margin: -space.sm,
};

/** On each keystroke Chromium visits every control of the field's form, or without one, of the whole page. */
export function FieldGroup({ children }: { children: ReactNode }) {
  return (
    <form style={style} onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
}
