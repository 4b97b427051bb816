import { execFileSync } from 'node:child_process';
import { documentPaper } from '@pbm/shared/views/papers/documentPaper';
import { TestStudio, TODAY } from '@pbm/shared/testing/TestStudio';
import { expect, test } from '@playwright/test';
import { missingPaperTools } from '../../scripts/testing/missingPaperTools';

test.skip(missingPaperTools().length > 0, 'Needs Poppler and the Noto fonts');

const NAME = 'דנה 山田 <b>&Co';
const descriptions = Array.from(
  { length: 60 },
  (_, index) => `Print number ${index + 1}.`,
);

for (const format of ['A4', 'Letter']) {
  test(`case 17: an invoice of 60 lines prints whole on ${format}`, async ({
    page,
  }) => {
    const studio = new TestStudio();
    await studio.settings({ currency: 'INR' });
    await studio.create('customers', { name: NAME });
    const invoice = await studio.sent(0, {
      lines: descriptions.map((description) => ({
        description,
        qty: 2,
        unitPrice: 1250,
      })),
      taxRate: 18,
    });
    await studio.pay(invoice, 7000);
    const context = { user: studio.user, locale: 'en-IN', today: TODAY };
    await page.setContent(
      documentPaper(context, invoice, studio.rows('payments')).html,
    );

    const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
      input: await page.pdf({ format }),
      encoding: 'utf8',
    });
    const pages = text
      .split('\f')
      .filter((each) => each.includes('Print number'));

    expect(text.match(/Print number \d+\./g)).toEqual(descriptions);
    expect(pages.length).toBeGreaterThan(1);
    for (const each of pages) {
      expect(
        each.replaceAll(' ', '').match(/DESCRIPTIONQTYPRICEAMOUNT/g),
      ).toHaveLength(1);
    }
    expect(text.match(/Total\s+\S+/g)).toEqual([
      expect.stringContaining('₹1,77,000.00'),
    ]);
    expect(text).toMatch(/Amount due\s+₹1,70,000\.00/);
    // pdftotext reorders the words of a right-to-left line, so their order is checked on the page.
    for (const word of NAME.split(' ')) expect(text).toContain(word);
    await expect(page.getByText(NAME, { exact: true })).toBeVisible();
  });
}
