import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Capabilities, WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { freePort } from '../../support/freePort';

/** The engine of every browser on an iPhone, as WebKitGTK builds it, on a screen of its own. */
export async function startWebKit() {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const screen = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const DISPLAY = `:${String(await once(screen.stdout, 'data')).trim()}`;
  const server = spawn('WebKitWebDriver', [`--port=${port}`], {
    env: { PATH: process.env.PATH, DISPLAY, LANG: 'C.UTF-8', TZ: 'UTC' },
    stdio: 'ignore',
  });
  const kill = () => [server, screen].forEach((child) => child.kill());
  process.once('exit', kill);

  await expect(() => fetch(`${url}/status`)).toPass({ timeout: 30_000 });
  const driver = WebDriver.createSession(
    new Executor(new HttpClient(url)),
    new Capabilities(),
  );
  // Its window cannot be made narrower.
  await driver.manage().window().setRect({ width: 447, height: 900 });

  return { driver, stop: () => driver.quit().finally(kill) };
}
