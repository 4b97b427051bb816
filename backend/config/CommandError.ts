/** A fault that the person at the terminal can put right. It is printed without a stack. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
}

/** The innermost message of an error. Drizzle's wrapper lists a query's values, which are private. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message;
}
