const MIB = 1024 * 1024;

export const LIMITS = {
  bodyBytes: MIB,
  accountRecords: 2_000_000,
  /** An account's records as JSON. Albums have a quota of their own. */
  accountBytes: 2_000_000_000,
  recoveryBytes: 100 * MIB,
  /** Of any JSON body: how deep it nests, the entries of one list or object, and all its entries. */
  bodyDepth: 32,
  listLength: 200_000,
  bodyEntries: 4_000_000,
  batchWrites: 1000,
  nameLength: 200,
  textLength: 20_000,
  lines: 500,
  events: 50,
  quantity: 100_000,
  /** Exclusive, in whole currency units. */
  amount: 100_000_000_000,
  reminderLeads: 10,
  leadMinutes: 365 * 24 * 60,
  pdfBytes: 200 * MIB,
  pdfPages: 1000,
  importBytes: 20 * MIB,
  importUnpackedBytes: 100 * MIB,
  importRows: 200_000,
  linkMinHours: 1,
  linkMaxDays: 90,
} as const;
