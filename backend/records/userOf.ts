import type { User } from '@pbm/shared/model/records/types';
import type { Owner } from '../db/models/users';

/** An account's row without the backend's own bookkeeping. */
export function userOf(owner: Owner): User {
  const { editTimes, sequence, runTag, lastWriteAt, ...user } = owner;
  return user;
}
