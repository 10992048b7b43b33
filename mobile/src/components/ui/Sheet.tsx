import { ConfirmHost } from './Confirm';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/** A bottom sheet. Its content is mounted afresh at each opening. */
export function Sheet({ open = true, children, ...frame }: SheetFrameProps & { open?: boolean }) {
  if (!open) return null;
  return (
    <SheetFrame {...frame}>
      {children}
      <ConfirmHost />
    </SheetFrame>
  );
}
