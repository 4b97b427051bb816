import compatData from '@mdn/browser-compat-data';
import doiuse from 'doiuse';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import postcss from 'postcss';
import { expect, test } from 'vitest';
import { listFiles } from './build/listFiles';
import { appDir, rootDir } from './paths';

const browserSources = (name: RegExp) =>
  ['app/src', 'shared', 'backend/viewer/client']
    .flatMap((folder) => listFiles(join(rootDir, folder)))
    .filter((file) => name.test(file))
    .map((file) => readFileSync(file, 'utf8'));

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
  const sheets = browserSources(/\.css$/);
  const page = readFileSync(join(appDir, 'public/index.html'), 'utf8');
  const [, inPage] = page.split(/<\/?style>/);

  expect(await lacking([...sheets, inPage].join('\n'))).toEqual([
    // pane.css has a fallback, which iPhoneLayout.spec.ts tests.
    'css-content-visibility',
    // It only turns off something that Safari never does.
    'css-overflow-anchor',
  ]);
});

const OLDEST = [
  ...readFileSync(join(rootDir, '.browserslistrc'), 'utf8')
    .replace('ios_saf', 'safari_ios')
    .matchAll(/^(\w+) >= (.+)/gm),
];

/** Static members such as `URL.canParse`, which ESLint's check of browser APIs passes over. */
function tooNewIn(code: string) {
  const { api, javascript } = compatData;
  return [...code.matchAll(/\b([A-Z]\w+)\.(\w+)(?=[(<])/g)]
    .filter(([, owner, member]) => {
      const entry =
        api[owner]?.[`${member}_static`] ??
        javascript.builtins[owner]?.[member];
      return OLDEST.some(([, browser, oldest]) => {
        const support = [entry?.__compat?.support[browser]]
          .flat()
          .findLast((each) => !each?.alternative_name);
        return (
          support?.version_added === false ||
          parseFloat(support?.version_added) > parseFloat(oldest)
        );
      });
    })
    .map(([use]) => use);
}

test('the code calls nothing that the oldest phones lack', () => {
  expect(tooNewIn('URL.canParse(), Object.groupBy(), Object.keys()')).toEqual([
    'URL.canParse',
    'Object.groupBy',
  ]);
  expect(browserSources(/(?<!\.test)\.tsx?$/).flatMap(tooNewIn)).toEqual([]);
});
