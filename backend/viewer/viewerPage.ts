import { ERRORS } from '@pbm/shared/helpers/errors/registry';

const chevron = (path: string): string =>
  `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;

const BOOK_ICON =
  '<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 6.5C10 5 7 4.5 3 4.5v13c4 0 7 .5 9 2 2-1.5 5-2 9-2v-13c-4 0-7 .5-9 2zm0 0v13"/></svg>';

const notice = (id: string, heading: string, rest: string): string =>
  `<main class="notice" id="${id}">${BOOK_ICON}<h1>${heading}</h1>${rest}</main>`;

const ENDED = notice(
  'ended',
  ERRORS.link_ended.words,
  '<p>Ask your photographer for a new link.</p>',
);

const UNREACHABLE = notice(
  'unreachable',
  'The album could not be loaded.',
  '<p>Check your connection.</p><button id="reload" class="pill">Try again</button>',
);

const ALBUM = `<main id="album">
<header><p id="business" dir="auto"></p><h1 id="title" dir="auto"></h1></header>
<div id="stage"><div id="book"></div></div>
<footer>
<p id="hint" role="status"></p>
<nav aria-label="Pages">
<button id="previous" aria-label="Previous page" disabled>${chevron('m14.5 6-6 6 6 6')}</button>
<p id="counter" aria-live="polite">Loading…</p>
<button id="next" aria-label="Next page" disabled>${chevron('m9.5 6 6 6-6 6')}</button>
</nav>
</footer>
</main>
<template id="ended-notice">${ENDED}</template>
<template id="unreachable-notice">${UNREACHABLE}</template>
<noscript><p>This preview needs JavaScript.</p></noscript>
<script src="/viewer/viewer.js"></script>`;

const page = (body: string): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="theme-color" content="#0c1112">
<title>Album preview</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/viewer/viewer.css">
</head>
<body>${body}</body>
</html>`;

/** It holds nobody's text: the script fetches that, so a chat app's link preview learns nothing. */
export const VIEWER_PAGE = page(ALBUM);

export const ENDED_PAGE = page(ENDED);
