export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export const CATALOG_TYPES = ['service', 'deliverable'] as const;
export type CatalogType = (typeof CATALOG_TYPES)[number];

export const DELIVERABLE_KINDS = ['album', 'video', 'print', 'other'] as const;
export type DeliverableKind = (typeof DELIVERABLE_KINDS)[number];

/** An order's way forward. Cancelled stands apart from it. */
export const ORDER_STEPS = [
  'enquiry',
  'booked',
  'shot',
  'editing',
  'delivered',
  'completed',
] as const;
export const ORDER_STATUSES = [...ORDER_STEPS, 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const DOCUMENT_KINDS = ['quotation', 'invoice'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_STATUSES = [
  'draft',
  'sent',
  'accepted',
  'declined',
  'partially_paid',
  'paid',
  'void',
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const PAYMENT_KINDS = ['payment', 'refund', 'credit', 'tip'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PAYMENT_METHODS = [
  'cash',
  'bank_transfer',
  'card',
  'other',
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const ALBUM_STATUSES = [
  'uploading',
  'processing',
  'ready',
  'failed',
] as const;
export type AlbumStatus = (typeof ALBUM_STATUSES)[number];
