// Loaded before the command. It kills the process at step KILL_AT_STEP, where a step is
// reading a backup's table (to check it, then to load it), or a move or removal in the data folder.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import process from 'node:process';

const { DATA_DIR, KILL_AT_STEP } = process.env;
let steps = 0;

function stepBefore(owner, name, counts) {
  const original = owner[name];
  owner[name] = (path, ...rest) => {
    if (counts(String(path)) && ++steps === Number(KILL_AT_STEP))
      process.kill(process.pid, 'SIGKILL');
    return original(path, ...rest);
  };
}

const inDataDir = (path) => path.startsWith(DATA_DIR);
stepBefore(fs.promises, 'rename', inDataDir);
stepBefore(fs.promises, 'rm', inDataDir);
stepBefore(fs, 'createReadStream', (path) => path.endsWith('orders.jsonl'));
syncBuiltinESMExports();
