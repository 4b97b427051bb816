import { oldestFirst } from '../helpers/recordOrder';
import type { RecordOf } from '../model/records/resources';

export type Logo = Pick<RecordOf['logos'], 'image' | 'width' | 'height'>;

/** The logo that papers print. If two devices each chose one, it is the later. */
export const logoOf = (logos: readonly RecordOf['logos'][]): Logo | undefined =>
  oldestFirst(logos).at(-1);
