import { runExpo } from '../runExpo';

// These catch imports that only the web accepts. The bytecode compiler has no build for Linux on Arm.
await runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
]);
