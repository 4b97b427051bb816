import type { Instant } from '../dates/day';
import { DEFAULTS } from '../model/fillFields';
import type { User } from './types';

export const newUser = (id: string, email: string, at: Instant): User => ({
  ...DEFAULTS.me,
  id,
  email,
  createdAt: at,
  updatedAt: at,
});
