import type { Album } from '@pbm/shared/model/records/types';
import { countOf } from '@pbm/shared/helpers/countOf';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';

const MIB = 1024 * 1024;

/** Rounded up, so that a file just over the limit does not read as the limit itself. */
export const formatSize = (bytes: number): string =>
  `${Math.ceil((bytes / MIB) * 10) / 10} MB`;

export const describeAlbum = ({ pageCount, sizeBytes }: Album): string =>
  joinDetails(
    pageCount ? countOf(pageCount, 'page') : '',
    sizeBytes ? formatSize(sizeBytes) : '',
  );
