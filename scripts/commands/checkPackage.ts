import { runTool } from '../runCommand';
import './build';

await runTool('vitest', ['run', '--config', 'tests/package/vitest.config.ts']);
