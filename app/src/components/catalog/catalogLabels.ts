import type {
  CatalogType,
  DeliverableKind,
} from '@pbm/shared/model/records/kinds';

export type CatalogTab = CatalogType | 'package';

export const TAB_LABELS: Record<CatalogTab, string> = {
  service: 'Services',
  deliverable: 'Deliverables',
  package: 'Packages',
};

export const DELIVERABLE_LABELS: Record<DeliverableKind, string> = {
  album: 'Album',
  video: 'Video',
  print: 'Print',
  other: 'Other',
};
