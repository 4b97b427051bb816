import type { ReactNode } from 'react';

interface Props {
  onSubmit: () => void;
  children: ReactNode;
}

/** What a desk's keyboard does in a form. A phone has none. */
export const FormKeys = ({ children }: Props): ReactNode => children;
