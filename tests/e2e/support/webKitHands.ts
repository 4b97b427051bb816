import { expect, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { Key, type WebDriver, type WebElement } from 'selenium-webdriver';
import { PdfReader } from '../../support/PdfReader';

/** Runs in the page: the last element in sight whose label or text matches. */
function findInPage(selector: string, pattern: string) {
  const textOf = (node: Node): string =>
    node instanceof Element && node.ariaHidden === 'true'
      ? ''
      : (node.nodeValue ?? Array.from(node.childNodes, textOf).join(''));
  return [...document.querySelectorAll<HTMLElement>(selector)].findLast(
    (each) =>
      !each.closest('[aria-hidden=true], [inert], :disabled') &&
      new RegExp(pattern).test(each.ariaLabel ?? textOf(each)),
  );
}

/** Runs in the page. WebKitGTK has no share sheet, so this one keeps the file that an iPhone's would get. */
function addShareSheet() {
  navigator.canShare = () => true;
  navigator.share = async ({ files = [] } = {}) => {
    const bytes = new Uint8Array(await files[0].arrayBuffer());
    Object.assign(window, { sharedBytes: [...bytes] });
  };
}

const soon = (step: () => Promise<unknown>) =>
  expect(step).toPass({ timeout: 30_000, intervals: [50, 100, 250] });

export function webKitHands(driver: WebDriver) {
  async function find(selector: string, name: string | RegExp) {
    const pattern =
      typeof name === 'string'
        ? `^${name.replace(/[().$]/g, '\\$&')}$`
        : name.source;
    const found = await driver.executeScript(findInPage, selector, pattern);
    if (!found) throw new Error(`No ${selector} is named ${name}`);
    return found as WebElement;
  }
  const click = (selector: string, name: string | RegExp) =>
    soon(async () => (await find(selector, name)).click());
  const total = async (label: string) =>
    (await (await find(`[data-testid=total-${label}]`, /./)).getText()).replace(
      /[^\d.,]|\.00$/g,
      '',
    );

  return {
    find,
    tap: (name: string | RegExp) => click('[role=button]', name),
    openTab: (name: string) => click('[role=tab]', name),
    see: (text: string | RegExp) => soon(() => find('.text, [dir]', text)),
    type: (label: string, text: string) =>
      soon(async () => {
        const field = await find('input, textarea', label);
        await field.click();
        await field.sendKeys(Key.chord(Key.CONTROL, 'a'));
        await field.sendKeys(text);
      }),
    expectTotals: (expected: string) =>
      soon(async () => {
        const totals = [];
        for (const label of ['Billed', 'Paid', 'Outstanding'])
          totals.push(await total(label));
        expect(totals.join(' / ')).toBe(expected);
      }),
    async readPaper(action: () => Promise<unknown>) {
      await driver.executeScript(addShareSheet);
      await action();
      const bytes = await driver.wait(
        () => driver.executeScript('return window.sharedBytes'),
        60_000,
      );
      const path = test.info().outputPath('shared.pdf');
      await writeFile(path, Buffer.from(bytes));
      return new PdfReader(path).text;
    },
  };
}
