import type { Day } from '../../helpers/dates/day';
import type { User } from '../../model/records/types';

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
