import { basename } from 'node:path';

/** Such a file of the web build never changes: new contents get a new name. */
export const hasHashedName = (path: string): boolean =>
  /[.-][0-9a-f]{32}[.@]/.test(basename(path));
