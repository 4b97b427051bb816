import { readFileSync } from 'node:fs';
import { z } from 'zod';

export interface Counts {
  passed: number;
  failed: number;
}

const jestOrVitestReport = z
  .object({ numPassedTests: z.number(), numFailedTests: z.number() })
  .transform((report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests,
  }));

const playwrightReport = z
  .object({ stats: z.object({ expected: z.number(), unexpected: z.number() }) })
  .transform(({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected,
  }));

/** Reads the JSON report of any of the three test runners. */
export function readCounts(reportFile: string): Counts {
  return z
    .union([jestOrVitestReport, playwrightReport])
    .parse(JSON.parse(readFileSync(reportFile, 'utf8')));
}
