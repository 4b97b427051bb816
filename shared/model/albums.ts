import { ALBUM_STATUSES } from './records/kinds';
import type { Model } from './Field';
import * as field from './fieldTypes';

export const albums = {
  noun: 'album',
  fields: {
    ...field.baseFields,
    orderId: { ...field.linkTo('orders', 'remove'), setBy: 'create' },
    title: field.name('Title'),
    status: {
      ...field.oneOf(ALBUM_STATUSES),
      default: 'uploading',
      setBy: 'rules',
    },
    pageCount: { ...field.orNull(field.count), setBy: 'rules' },
    sizeBytes: {
      ...field.count,
      kind: 'wideInteger',
      default: 0,
      setBy: 'rules',
    },
    error: { ...field.orNull(field.longText), setBy: 'rules' },
  },
} as const satisfies Model;
