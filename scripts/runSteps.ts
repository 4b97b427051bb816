/** Runs every step, also after one has failed, so that one run shows all faults. Returns those that failed. */
export async function runSteps(
  steps: Record<string, () => Promise<void>>,
): Promise<string[]> {
  const failed: string[] = [];
  for (const [name, step] of Object.entries(steps)) {
    console.log(`\n▶ ${name}`);
    const start = performance.now();
    try {
      await step();
    } catch (error) {
      console.error(error instanceof Error ? error.message : error);
      failed.push(name);
    }
    console.log(`${name}: ${Math.round((performance.now() - start) / 1000)} s`);
  }
  if (failed.length > 0) {
    console.error(`\nFailed: ${failed.join(', ')}`);
    process.exitCode = 1;
  }
  return failed;
}
