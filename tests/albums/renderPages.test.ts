import {
  mkdtemp,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { PDF_FILE, pageFile } from '../../backend/media/albumFiles';
import { renderPages, startRenderers } from '../../backend/media/renderPages';
import { plainPages, QUARTERS, samplePdf } from './samplePdf';

const { red, green, blue, yellow } = QUARTERS;

async function folderWith(pdf: Buffer | string) {
  const folder = await mkdtemp(join(tmpdir(), 'pbm-render-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, PDF_FILE), pdf);
  return folder;
}

/** The furthest that any channel at the middle of a quarter is from the expected colour. */
async function colourError(folder: string, page: number, expected: number[][]) {
  const { data, info } = await sharp(
    await readFile(join(folder, pageFile(page))),
  )
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Math.max(
    ...expected.flatMap((colour, quarter) => {
      const x = Math.round(info.width * (quarter % 2 ? 0.75 : 0.25));
      const y = Math.round(info.height * (quarter < 2 ? 0.25 : 0.75));
      const pixel = data.subarray((y * info.width + x) * 3);
      return colour.map((value, channel) =>
        Math.abs(value - Number(pixel[channel])),
      );
    }),
  );
}

describe('renderPages', { timeout: 60_000 }, () => {
  test('draws rotated, mixed and huge pages of a PDF with only an owner password', async () => {
    const folder = await folderWith(
      await samplePdf(
        [
          {},
          { rotate: 90 },
          { rotate: 180 },
          { size: [14400, 7200] },
          { size: [72, 72] },
        ],
        { ownerPassword: 'studio', pdfVersion: '1.7ext3' },
      ),
    );

    expect((await renderPages(folder))?.pages).toEqual([
      { width: 1085, height: 1536 },
      { width: 2048, height: 1447 },
      { width: 1085, height: 1536 },
      { width: 2048, height: 1024 },
      { width: 1536, height: 1536 },
    ]);
    const upright = [red, green, blue, yellow];
    const expected = [
      upright,
      [blue, red, yellow, green],
      upright.toReversed(),
      upright,
      upright,
    ];
    for (const [index, colours] of expected.entries()) {
      expect(await colourError(folder, index + 1, colours)).toBeLessThan(5);
    }
  });

  test('keeps the colours of a CMYK photo', async () => {
    const skin = [224, 172, 140];
    const photo = await sharp({
      create: {
        width: 64,
        height: 64,
        channels: 3,
        background: `rgb(${skin.join()})`,
      },
    })
      .toColourspace('cmyk')
      .jpeg()
      .toBuffer();
    const folder = await folderWith(await samplePdf([{ photo }]));
    await renderPages(folder);
    // The photo has no profile, so the two libraries each assume their own press.
    expect(await colourError(folder, 1, [skin, skin, skin, skin])).toBeLessThan(
      20,
    );
  });

  test.each([
    ['a text file', () => 'Shot list: rings, cake'],
    ['an empty file', () => ''],
    ['text that ends like a PDF', () => 'Shot list\n%%EOF\n'],
    ['a PDF without pages', () => samplePdf([])],
    [
      'a PDF that needs a password',
      () => samplePdf([{}], { userPassword: 'secret' }),
    ],
    [
      'a PDF cut off early',
      async () => (await samplePdf(plainPages(9))).subarray(0, 2000),
    ],
    [
      'a PDF cut off near its end',
      async () => (await samplePdf(plainPages(9))).subarray(0, -30),
    ],
    [
      'a PDF cut off after an earlier end marker',
      async () =>
        Buffer.concat([
          await samplePdf([{}]),
          Buffer.from('40 0 obj\n<< /Len'),
        ]),
    ],
  ])('refuses %s', async (_, make) => {
    await expect(renderPages(await folderWith(await make()))).rejects.toThrow(
      /^Could not read this PDF$/,
    );
  });

  test('reads a PDF with padding after its end', async () => {
    const padded = Buffer.concat([await samplePdf([{}]), Buffer.alloc(4096)]);
    expect((await renderPages(await folderWith(padded)))?.pages).toHaveLength(
      1,
    );
  });

  test('refuses more than 1,000 pages before drawing any', async () => {
    const folder = await folderWith(await samplePdf(plainPages(1001)));
    await expect(renderPages(folder)).rejects.toThrow(
      'This PDF has 1001 pages. The limit is 1000.',
    );
    expect(await readdir(folder)).toEqual([PDF_FILE]);
  });

  test('gives up on a page that passes the time limit', async () => {
    const folder = await folderWith(await samplePdf(plainPages(2)));
    await expect(renderPages(folder, { pageTimeLimitMs: 1 })).rejects.toThrow(
      // Any worker may be the first to be ended.
      /^Page [1-4] of this PDF takes too long/,
    );
  });

  test('replaces a renderer that ended while it waited, and leaves none running', async () => {
    const folder = await folderWith(await samplePdf(plainPages(5)));
    const started = startRenderers();
    await started[0]?.stop();
    expect((await renderPages(folder, { started }))?.pages).toHaveLength(5);
    expect(started.filter(({ running }) => running)).toEqual([]);
  });

  test('can be stopped, and later draws only the missing pages', async () => {
    const folder = await folderWith(await samplePdf(plainPages(3)));
    const stop = new AbortController();
    const stopped = renderPages(folder, { signal: stop.signal });
    stop.abort();
    expect(await stopped).toBeNull();

    const first = await renderPages(folder);
    const kept = await stat(join(folder, pageFile(1)));
    await rm(join(folder, pageFile(3)));
    expect((await renderPages(folder))?.pages).toEqual(first?.pages);
    expect((await stat(join(folder, pageFile(1)))).mtimeMs).toBe(kept.mtimeMs);
    expect(
      await colourError(folder, 3, [red, green, blue, yellow]),
    ).toBeLessThan(5);
  });
});
