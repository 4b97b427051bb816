import type { Paper } from './Paper';
import type { PaperContent } from './PaperContent';

export const renderPaper = (
  business: Paper['business'],
  content: PaperContent,
): Paper => ({ ...content, business });
