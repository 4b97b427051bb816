import type { ReactNode } from 'react';
import './pane.css';

interface Props {
  covered: boolean;
  children: ReactNode;
}

/** Fills its parent with one screen. A covered one keeps its state, layout and scroll position. */
export const Pane = ({ covered, children }: Props): ReactNode => (
  <div className="view pane" aria-hidden={covered || undefined}>
    {children}
  </div>
);
