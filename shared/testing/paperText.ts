import type { Paper } from '../views/papers/Paper';

/** What a paper says, on one line. */
export const paperText = ({ html }: Paper): string =>
  html.slice(html.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
