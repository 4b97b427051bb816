import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { exportWeb } from '../build/exportWeb';

const [folder, ...expoArgs] = process.argv.slice(2);
if (!folder || folder.startsWith('-')) {
  throw new Error('Usage: npm run web -- <folder> [options of expo export]');
}

const outputDir = resolve(folder);
const holdsOtherFiles =
  existsSync(outputDir) &&
  readdirSync(outputDir).length > 0 &&
  !existsSync(join(outputDir, '_expo'));
if (holdsOtherFiles) {
  throw new Error(
    `${outputDir} holds files that are not a web build. Name an empty folder.`,
  );
}

await exportWeb(outputDir, expoArgs);
console.log(`The web build is in ${outputDir}`);
