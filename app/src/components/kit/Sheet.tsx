import { ConfirmHost } from './confirm';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet on phones and a dialog on wide windows. Render a sheet that opens from it inside it. */
export function Sheet({ visible = true, ...sheet }: SheetProps & { visible?: boolean }) {
  return visible && <SheetFrame {...sheet} above={<ConfirmHost />} />;
}
