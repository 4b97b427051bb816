import { checkNativeProjects } from '../build/checkNativeProjects';
import { runExpo } from '../runExpo';
import { runSteps } from '../runSteps';

// The Hermes compiler has no build for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

await runSteps({
  // These catch imports that only the web accepts, and syntax that Hermes lacks.
  [hasCompiler ? 'Hermes bytecode' : 'Bundles, without bytecode']: () =>
    runExpo([
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      ...(hasCompiler ? [] : ['--no-bytecode']),
    ]),
  'Native projects': checkNativeProjects,
});
