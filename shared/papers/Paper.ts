import type { Day } from '../dates/day';
import type { User } from '../records/types';

/** A page for a client, ready to print. */
export interface Paper {
  title: string;
  /** Safe on any file system, and without an extension. */
  fileName: string;
  html: string;
}

export interface PaperContext {
  user: User;
  locale: string;
  today: Day;
}
