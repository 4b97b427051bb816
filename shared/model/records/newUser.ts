import type { Instant } from '../../helpers/dates/day';
import { DEFAULTS } from '../fillFields';
import type { User } from './types';

export const newUser = (id: string, email: string, at: Instant): User => ({
  ...DEFAULTS.me,
  id,
  email,
  createdAt: at,
  updatedAt: at,
});
