import { runTool } from '../runCommand';
import { runExpo } from '../runExpo';
import { runSteps } from '../runSteps';

const checkTypes = (project: string) => (): Promise<void> =>
  runTool('tsc', ['--project', project]);

await runSteps({
  'Route types': () => runExpo(['customize', 'tsconfig.json']),
  Format: () => runTool('prettier', ['--check', '.']),
  Lint: () => runTool('eslint', ['--max-warnings', '0', '.']),
  'Unused code': () => runTool('knip', ['--no-config-hints']),
  'Types of shared': checkTypes('shared'),
  'Types of the backend': checkTypes('backend'),
  'Types of the album viewer': checkTypes('backend/viewer/client'),
  'Types of the app': checkTypes('app'),
  'Types of scripts and benchmarks': checkTypes('.'),
});
