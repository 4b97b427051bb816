import { createContext } from 'react';

/** What a wide screen shows to the right of its side bar. */
export interface Desk {
  /** A screen has been opened over the tabs. */
  hasScreen: boolean;
  /** That screen is a customer's, or was reached from one, so the list stays beside it. */
  keepsList: boolean;
  /** The customer whom the list marks as open. */
  customerId?: string;
  /** Puts a customer in place of whatever is open. A form with typed text asks first. */
  showCustomer: (id: string) => void;
}

/** Null on a phone and in a narrow window. */
export const DeskContext = createContext<Desk | null>(null);
