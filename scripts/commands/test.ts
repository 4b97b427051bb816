import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { appDir } from '../paths';
import { runTool } from '../runCommand';
import { runSteps } from '../runSteps';
import { findBrowser } from '../testing/findBrowser';
import { installTestTools } from '../testing/installTestTools';
import { readCounts } from '../testing/readCounts';
import './build';

await installTestTools();

/** Playwright's Chromium does not start on a Linux that lacks its libraries, and only root can add those. */
function hasWorkingBrowser(): boolean {
  const browser = findBrowser();
  if (!browser) return false;
  return (
    process.platform !== 'linux' ||
    spawnSync(browser, ['--version']).status === 0
  );
}
const skipsBrowser = !hasWorkingBrowser();

const reportDir = mkdtempSync(join(tmpdir(), 'pbm-reports-'));
const reports = {
  vitest: join(reportDir, 'vitest.json'),
  jest: join(reportDir, 'jest.json'),
  playwright: join(reportDir, 'playwright.json'),
};

const failedSteps = await runSteps({
  'Rules, API and sync': () =>
    runTool('vitest', [
      'run',
      '--reporter=default',
      '--reporter=json',
      `--outputFile=${reports.vitest}`,
    ]),
  'Screens for iOS and Android': () =>
    runTool(
      'jest',
      ['--maxWorkers=100%', '--json', `--outputFile=${reports.jest}`],
      {
        cwd: appDir,
      },
    ),
  'Screens in a browser': async () => {
    if (skipsBrowser) {
      return console.warn(
        'SKIPPED: no Chrome or Chromium starts here. Install one, or set CHROME_PATH.',
      );
    }
    await runTool('playwright', ['test', '--reporter=list,json'], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reports.playwright },
    });
  },
});

const counts = Object.values(reports)
  .filter((file) => existsSync(file))
  .map(readCounts);
rmSync(reportDir, { recursive: true });

const passed = counts.reduce((sum, count) => sum + count.passed, 0);
const failed = counts.reduce((sum, count) => sum + count.failed, 0);
// A runner that could not load a file has failed without counting a test.
console.log(
  `\n${passed} passed, ${Math.max(failed, failedSteps.length)} failed${skipsBrowser ? ', and the browser tests skipped' : ''}`,
);
