import type * as Native from './SheetFooter';

export const SheetFooter: typeof Native.SheetFooter = ({ children }) => (
  <div className="view sheet-footer">{children}</div>
);
