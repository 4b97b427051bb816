import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { appDir, rootDir } from '../paths';
import { runExpo } from '../runExpo';

const IOS = 'ios/PhotographerBusinessManager';

/** What each generated file must hold, since no test here runs on a phone. */
const EXPECTED: [file: string, holds: RegExp][] = [
  [
    `${IOS}/Info.plist`,
    /UIApplicationSceneManifest[^]*<string>EXExpoAppSceneDelegate</,
  ],
  [`${IOS}/AppDelegate.swift`, /ExpoReactNativeFactoryProvider/],
  [
    'android/app/src/main/AndroidManifest.xml',
    /"io\.sentry\.anr\.enable" android:value="false"/,
  ],
  ['android/gradle.properties', /^AsyncStorage_db_size_in_MB=512$/m],
];

/** Generates the Xcode and Gradle projects, which needs neither tool, and checks their settings. */
export async function checkNativeProjects(): Promise<void> {
  // In a copy, since prebuild rewrites package.json and any projects that are already there.
  const copyDir = await mkdtemp(join(tmpdir(), 'pbm-native-'));
  const copyOfApp = join(copyDir, 'app');
  try {
    for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins']) {
      await cp(join(appDir, name), join(copyOfApp, name), { recursive: true });
    }
    await cp(join(rootDir, 'package.json'), join(copyDir, 'package.json'));
    const packages = join(rootDir, 'node_modules');
    await symlink(packages, join(copyDir, 'node_modules'), 'junction');
    await runExpo(['prebuild', copyOfApp, '--no-install'], { CI: '1' });

    for (const [file, holds] of EXPECTED) {
      const text = await readFile(join(copyOfApp, file), 'utf8');
      assert.ok(holds.test(text), `${file} lacks ${holds}`);
    }
  } finally {
    await rm(copyDir, { recursive: true, force: true });
  }
}
