import { PDF_UNREADABLE } from '@pbm/shared/helpers/errors/registry';

/** A fault of the file rather than of the server. The message is for the photographer. */
export class UnusablePdf extends Error {
  constructor(message = PDF_UNREADABLE) {
    super(message);
    this.name = 'UnusablePdf';
  }
}
