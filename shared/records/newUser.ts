import type { Instant } from '../dates/day';
import type { User } from './types';

export const newUser = (id: string, email: string, at: Instant): User => ({
  id,
  email,
  businessName: '',
  businessAddress: '',
  businessPhone: '',
  businessEmail: '',
  taxId: '',
  paymentInstructions: '',
  currency: 'USD',
  currencyConfirmed: false,
  defaultTaxRate: 0,
  reminderLeads: [1440, 120],
  dueReminderLeads: [4320],
  theme: 'system',
  createdAt: at,
  updatedAt: at,
});
