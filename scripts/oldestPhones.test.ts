import doiuse from 'doiuse';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import postcss from 'postcss';
import { expect, test } from 'vitest';
import { listFiles } from './build/listFiles';
import { appDir, rootDir } from './paths';

/** The features of `css` that a browser of .browserslistrc lacks wholly. */
async function lacking(css: string) {
  const features = new Set<string>();
  const onFeatureUsage = ({ feature, featureData }) =>
    featureData.missing && features.add(feature);
  await postcss(doiuse({ onFeatureUsage })).process(css, {
    from: join(rootDir, 'all.css'),
  });
  return [...features].sort();
}

test('the CSS needs nothing that the oldest phones lack', async () => {
  const sheets = ['app/src', 'backend/viewer']
    .flatMap((folder) => listFiles(join(rootDir, folder)))
    .filter((file) => file.endsWith('.css'))
    .map((file) => readFileSync(file, 'utf8'));
  const page = readFileSync(join(appDir, 'public/index.html'), 'utf8');
  const [, inPage] = page.split(/<\/?style>/);

  expect(await lacking([...sheets, inPage].join('\n'))).toEqual([
    // pane.css has a fallback, which iPhoneLayout.spec.ts tests.
    'css-content-visibility',
    // It only turns off something that Safari never does.
    'css-overflow-anchor',
  ]);
});
