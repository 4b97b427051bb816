import type { ErrorBody } from '../../helpers/errors/Refusal';
import type { Write } from './write';

/** What one tap on Save did. It stands or falls whole. */
export interface Save {
  /** The backend remembers it, so a save that is sent again gets the same answer. */
  key: string;
  writes: Write[];
  /** The look-alikes of its new records that the user had in sight. Left out, none is looked for. */
  alike?: string[];
}

/** The answer to one save of `POST /sync`. */
export interface SaveResult {
  /** Set where the save was refused. Its `index` names the write at fault. */
  error?: ErrorBody;
  /** The numbers of the documents that it created, by id. */
  numbers?: Record<string, string>;
}
