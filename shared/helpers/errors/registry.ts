interface ErrorEntry {
  status: number;
  /** What the user reads. `{}` stands for the detail that the thrower supplies. */
  words: string;
}

export const ERRORS = {
  invalid: { status: 400, words: '{}' },
  choice_needed: { status: 400, words: '{}' },
  unreadable_body: { status: 400, words: 'The request is not valid JSON.' },

  not_signed_in: { status: 401, words: 'Please sign in again.' },
  wrong_code: {
    status: 401,
    words: 'That code is wrong or has expired. Check it, or ask for a new one.',
  },

  fresh_code_needed: {
    status: 403,
    words: 'This needs a new code from your mail or the server’s terminal.',
  },
  image_expired: {
    status: 403,
    words: 'This image address has expired. Open the preview again.',
  },

  not_found: { status: 404, words: 'This {} no longer exists.' },

  field_fixed: { status: 409, words: 'This cannot be changed once saved.' },
  payment_too_large: {
    status: 409,
    words: 'That is more than the {} outstanding on this invoice.',
  },
  refund_too_large: {
    status: 409,
    words: 'That is more than the {} paid on this invoice.',
  },
  refunds_exceed_payments: {
    status: 409,
    words: 'More would be refunded than was paid. Change the refund first.',
  },
  invoice_overpaid: {
    status: 409,
    words:
      'More would be paid than was billed. Change the later payment or credit first.',
  },
  held_too_low: {
    status: 409,
    words: 'That is more than the {} held for this customer.',
  },
  held_spent: {
    status: 409,
    words: 'This held money has been used or refunded. Change that first.',
  },
  invoice_of_other_customer: {
    status: 409,
    words: 'That invoice belongs to another customer.',
  },
  total_below_settled: {
    status: 409,
    words: 'The total cannot go below the {} already paid or credited.',
  },
  not_an_invoice: {
    status: 409,
    words: 'A quotation takes no payments. Convert it to an invoice first.',
  },
  not_a_quotation: {
    status: 409,
    words: 'Only a quotation can be accepted, declined or converted.',
  },
  already_converted: {
    status: 409,
    words: 'This quotation already has an invoice. Void or delete that first.',
  },
  document_void: {
    status: 409,
    words: 'This document is void, so it and its payments cannot change.',
  },
  void_needs_refund: {
    status: 409,
    words: 'Refund the {} paid on this invoice before you void it.',
  },
  not_a_draft: {
    status: 409,
    words: 'Only a draft can be deleted. Void this one instead.',
  },
  status_derived: {
    status: 409,
    words: 'This status follows from sending and payments. It cannot be set.',
  },
  order_cancelled: {
    status: 409,
    words: 'This order was cancelled, which is final.',
  },
  status_skipped: {
    status: 409,
    words: 'An order moves forward one step at a time.',
  },
  order_billed: {
    status: 409,
    words:
      'This order has an invoice that is sent or paid, so it stays with its customer.',
  },
  order_of_other_customer: {
    status: 409,
    words: 'That order belongs to another customer.',
  },
  already_merged: {
    status: 409,
    words: 'That customer has already been merged into {}.',
  },
  merge_too_large: {
    status: 409,
    words: 'One customer has no room for the {} of both. Remove some first.',
  },
  currency_locked: {
    status: 409,
    words:
      'The currency cannot change once an invoice is sent or money is recorded.',
  },
  album_not_ready: {
    status: 409,
    words: 'This album is not ready to share yet.',
  },
  album_busy: { status: 409, words: 'This album already has its PDF.' },
  currency_changed: {
    status: 409,
    words: 'This was entered in {}. Check its amounts, and save it again.',
  },
  changed_elsewhere: {
    status: 409,
    words:
      'Another device has changed this since. Look at it, and make your change again.',
  },
  import_in_use: {
    status: 409,
    words: 'This import cannot be undone, since later work depends on it: {}.',
  },
  import_restored: {
    status: 409,
    words:
      'This import cannot be undone, since the backup lacked the record of what it changed.',
  },
  cursor_unknown: {
    status: 409,
    words: 'The server was restored from a backup. Everything is read again.',
  },

  link_ended: { status: 410, words: 'This preview is no longer available.' },

  too_large: { status: 413, words: 'This is too large. The limit is {}.' },
  account_full: {
    status: 413,
    words:
      'This account has reached its limit of 2 million records or 2 GB. Delete what you no longer need.',
  },
  album_quota: {
    status: 413,
    words: 'Your albums would pass {}. Delete an album first.',
  },

  app_too_old: {
    status: 426,
    words:
      'This app is too old for its server. Update it. Waiting changes are kept.',
  },

  too_often: {
    status: 429,
    words: 'Too many tries. Wait a few minutes, then try again.',
  },
  sign_in_paused: {
    status: 429,
    words:
      'Too many tries for this address. Get a spare code from a signed-in device or the server, or try again tomorrow.',
  },

  server_error: {
    status: 500,
    words: 'The server had a problem. Try again in a moment.',
  },
  mail_failed: {
    status: 502,
    words: 'The server could not send the e-mail. Try again in a moment.',
  },
  database_silent: {
    status: 503,
    words: 'The server’s database does not answer.',
  },
  disk_full: {
    status: 507,
    words:
      'The server’s disk is nearly full, so it takes no changes. Make room there.',
  },
} as const satisfies Record<string, ErrorEntry>;

export type ErrorCode = keyof typeof ERRORS;

/** A failed album's `error`. */
export const PDF_UNREADABLE = 'Could not read this PDF';
export const ALBUM_LOST = 'The backup did not have this album’s PDF';
