import { ERRORS, type ErrorCode } from './registry';

export interface FieldIssue {
  /** A dotted path into the body, such as `lines.0.qty`. */
  field: string;
  message: string;
}

export interface ErrorBody {
  code: string;
  message: string;
  field?: string;
  /** Which write of a batch was refused. */
  index?: number;
}

interface RefusalOptions {
  field?: string;
  detail?: string;
  issues?: FieldIssue[];
}

/** Something that the product declines to do, with words for the user. */
export class Refusal extends Error {
  readonly status: number;
  readonly field: string | undefined;
  /** Every field at fault, so that a form can mark them all at once. */
  readonly issues: FieldIssue[];
  index: number | undefined;

  constructor(
    readonly code: ErrorCode,
    options: RefusalOptions = {},
  ) {
    const { field, detail = '', issues } = options;
    super(ERRORS[code].words.replace('{}', () => detail));
    this.name = 'Refusal';
    this.status = ERRORS[code].status;
    this.field = field;
    this.issues = issues ?? (field ? [{ field, message: this.message }] : []);
  }

  /** The backend's refusal, in its own words. A newer backend may send a code that is not listed here. */
  static fromBody(status: number, body: ErrorBody): Refusal {
    const { code, message, field } = body;
    const refusal = new Refusal('invalid', { field, detail: message });
    return Object.assign(refusal, { code, status });
  }

  toBody(): ErrorBody {
    const { code, message, field, index } = this;
    return { code, message, field, index };
  }
}

export const invalid = (field: string, detail: string): Refusal =>
  new Refusal('invalid', { field, detail });
