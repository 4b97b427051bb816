import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp, { type Sharp } from 'sharp';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { loadPdfium } from '../../backend/media/loadPdfium';
import { openPdf, type DrawnPage } from '../../backend/media/openPdf';
import { PdfFile } from '../../backend/media/PdfFile';

const WIDTH = 1800;
const HEIGHT = 1200;
/** It is drawn 2048 by 1024 pixels, and the photo on it 900 by 600. */
const PAGE = [2048, 1024];
const PLACE = '900 0 0 600 100 100 cm';
const PHOTO_PIXELS = 900 * 600;

const SCENE = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <linearGradient id="sky"><stop stop-color="#d04020"/><stop offset="1" stop-color="#2090e0"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#sky)"/>
  <circle cx="500" cy="400" r="300" fill="#e0ac8c"/>
  <rect x="1000" y="700" width="600" height="400" fill="#20a040"/>
  <text x="100" y="1100" font-size="200">Asha</text>
</svg>`;
const scene = () => sharp(Buffer.from(SCENE)).removeAlpha();
const jpeg = (image: Sharp) => image.jpeg({ quality: 100 }).toBuffer();
const rgb = () => jpeg(scene());
const grey = () => jpeg(scene().toColourspace('b-w'));
const cmyk = () => jpeg(scene().toColourspace('cmyk'));

type Stream = (dictionary: object, bytes: Buffer | string) => unknown;

interface Sample {
  photo?: () => Promise<Buffer>;
  /** More of the image's dictionary. */
  entries?: (stream: Stream) => object | Promise<object>;
  content?: string;
  options?: PDFKit.PDFDocumentOptions;
}

const imageEntries = (entries: object) => ({
  Type: 'XObject',
  Subtype: 'Image',
  Width: WIDTH,
  Height: HEIGHT,
  BitsPerComponent: 8,
  ColorSpace: 'DeviceRGB',
  Filter: 'DCTDecode',
  ...entries,
});

/** The page drawn both ways, and how many of its JPEGs were shrunk. */
async function drawBothWays({
  photo = rgb,
  entries = () => ({}),
  content = `${PLACE} /Photo Do`,
  options,
}: Sample) {
  const pdf = new PDFDocument({ size: PAGE, compress: false, ...options });
  const stream: Stream = (dictionary, bytes) => {
    const reference = pdf.ref(dictionary);
    reference.end(Buffer.from(bytes));
    return reference;
  };
  const Photo = stream(imageEntries(await entries(stream)), await photo());
  const Group = stream(
    {
      Subtype: 'Form',
      BBox: [0, 0, 9000, 9000],
      Matrix: [3, 0, 0, 3, 0, 0],
      Resources: { XObject: { Photo } },
    },
    '100 0 0 66 5 5 cm /Photo Do',
  );
  Object.assign(pdf.page.xobjects, { Photo, Group });
  pdf.rect(0, 0, 600, 1024).fill('#304050').addContent(content).end();

  const folder = await mkdtemp(join(tmpdir(), 'pbm-shrink-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'a.pdf'), await buffer(pdf));
  const opened = openPdf(await loadPdfium(), join(folder, 'a.pdf'));
  const replace = vi.spyOn(PdfFile.prototype, 'replace');
  const aided = await opened.draw(1);
  const unaided = opened.drawUnaided(1);
  const shrunk = await Promise.all(
    replace.mock.calls.map(async ([span, small]) => {
      expect(small.length).toBeLessThan(span.length);
      return (await sharp(small).metadata()).width;
    }),
  );
  return { difference: difference(aided, unaided), shrunk, unaided };
}

/** The mean over the photo's area, for each channel, out of 255. */
function difference(a: DrawnPage, b: DrawnPage) {
  let sum = 0;
  for (let at = 0; at < a.pixels.length; at++) {
    if (at % 4 < 3)
      sum += Math.abs(Number(a.pixels[at]) - Number(b.pixels[at]));
  }
  return sum / 3 / PHOTO_PIXELS;
}

async function profile(stream: Stream, name: string, N: number) {
  const tagged = await jpeg(scene().resize(8).withIccProfile(name));
  const { icc } = await sharp(tagged).metadata();
  return ['ICCBased', stream({ N }, icc ?? '')];
}

const INVERTED_INKS = [1, 0, 1, 0, 1, 0, 1, 0];

afterEach(() => void vi.restoreAllMocks());

test.each<[string, Sample]>([
  ['a plain photo', {}],
  [
    'a grey photo',
    { photo: grey, entries: () => ({ ColorSpace: 'DeviceGray' }) },
  ],
  ['a Decode array', { entries: () => ({ Decode: [1, 0, 0, 0.5, 0, 1] }) }],
  [
    'CMYK',
    {
      photo: cmyk,
      entries: () => ({ ColorSpace: 'DeviceCMYK', Decode: INVERTED_INKS }),
    },
  ],
  [
    'CMYK with a press profile',
    {
      photo: cmyk,
      entries: async (stream) => ({
        ColorSpace: await profile(stream, 'cmyk', 4),
        Decode: INVERTED_INKS,
      }),
    },
  ],
  [
    'a wide-gamut profile in the PDF',
    {
      entries: async (stream) => ({
        ColorSpace: await profile(stream, 'p3', 3),
      }),
    },
  ],
  [
    'a profile and a rotation inside the JPEG, which a PDF ignores',
    {
      photo: () =>
        jpeg(scene().withIccProfile('p3').withMetadata({ orientation: 6 })),
    },
  ],
  [
    'a soft mask',
    {
      entries: async (stream) => ({
        SMask: stream(imageEntries({ ColorSpace: 'DeviceGray' }), await grey()),
      }),
    },
  ],
  [
    'a stencil mask',
    {
      entries: (stream) => ({
        Mask: stream(
          { Subtype: 'Image', Width: 8, Height: 2, ImageMask: true },
          Buffer.from([0xf0, 0x33]),
        ),
      }),
    },
  ],
  [
    'a turned and clipped photo',
    { content: '200 0 500 900 re W n 720 540 -360 480 400 0 cm /Photo Do' },
  ],
  ['a photo inside a scaled group', { content: '3 0 0 3 0 0 cm /Group Do' }],
  [
    'a photo that also appears as a thumbnail',
    {
      content: `q 90 0 0 60 1200 100 cm /Photo Do Q q ${PLACE} /Photo Do Q 90 0 0 60 1500 100 cm /Photo Do`,
    },
  ],
])(
  '%s is shrunk to its drawn size, and looks the same',
  async (_, sample) => {
    const { difference, shrunk } = await drawBothWays(sample);
    expect(shrunk).toEqual([expect.closeTo(900, -1)]);
    expect(difference).toBeGreaterThan(0);
    expect(difference).toBeLessThan(2);
  },
  60_000,
);

test.each<[string, Sample]>([
  [
    'a colour that stands for clear',
    { entries: () => ({ Mask: [0, 60, 140, 180, 40, 90] }) },
  ],
  [
    'a JPEG that is not to be transformed',
    { entries: () => ({ DecodeParms: { ColorTransform: 0 } }) },
  ],
  [
    'a palette',
    {
      photo: grey,
      entries: (stream) => ({
        ColorSpace: [
          'Indexed',
          'DeviceRGB',
          255,
          stream({}, Buffer.alloc(768, 'palette')),
        ],
      }),
    },
  ],
  [
    'a JPEG that is larger than the PDF says',
    { entries: () => ({ Width: 1700 }) },
  ],
  [
    'a photo that is cropped close',
    { content: '9000 0 0 6000 -2000 -2000 cm /Photo Do' },
  ],
  ['a damaged photo', { photo: async () => (await rgb()).subarray(0, 40_000) }],
  [
    'an encrypted file',
    { options: { ownerPassword: 'studio', pdfVersion: '1.7ext3' } },
  ],
])(
  '%s is left to PDFium',
  async (_, sample) => {
    expect(await drawBothWays(sample)).toMatchObject({
      shrunk: [],
      difference: 0,
    });
  },
  60_000,
);

test('the comparison notices a profile that was not applied', async () => {
  const plain = await drawBothWays({});
  const profiled = await drawBothWays({
    entries: async (stream) => ({ ColorSpace: await profile(stream, 'p3', 3) }),
  });
  expect(difference(plain.unaided, profiled.unaided)).toBeGreaterThan(5);
}, 60_000);
