import type { Day } from '../../helpers/dates/day';
import type { User } from '../../model/records/types';
import type { Logo } from '../../rules/logoOf';
import type { PaperContent } from './PaperContent';

/** An invoice, quotation, receipt, credit note or statement: what it says, and whose it is. */
export interface Paper extends PaperContent {
  business: Pick<
    User,
    | 'businessName'
    | 'businessAddress'
    | 'businessPhone'
    | 'businessEmail'
    | 'taxId'
  >;
}

export type Papers = readonly [Paper, ...Paper[]];

/** How things stand when a paper is made. */
export interface PaperContext {
  user: User;
  locale: string;
  today: Day;
  logo?: Logo;
}

/** One or more papers, laid out to become one PDF. */
export interface Printout {
  title: string;
  /** Safe on any file system, and without an extension. */
  fileName: string;
  html: string;
  /** The foot of each page as HTML, for a renderer that does not read it from the styles. */
  footer: string;
}
