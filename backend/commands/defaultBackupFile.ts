import { homedir } from 'node:os';
import { join, sep } from 'node:path';

/** A dated name in the current folder, unless that is the program's own, which gets deleted and shared. */
export function defaultBackupFile(programDir: string): string {
  const time = new Date().toISOString().slice(0, 19).replaceAll(':', '');
  const here = process.cwd();
  const inProgram = join(here, sep).startsWith(join(programDir, sep));
  return join(inProgram ? homedir() : here, `studio-${time}.tar.gz`);
}
