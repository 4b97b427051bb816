/** Raise it when an app of the release before would work out wrong totals from this release's records. */
export const RULES_VERSION = 3;

/** The app sends its version with each request, and a server with a higher one refuses it. */
export const RULES_HEADER = 'X-Rules-Version';
