import type * as Native from './keepNumbersWhole';

// Short enough to fit the narrowest row.
const DOCUMENT_NUMBER = /\b([A-Z]{2,4}-\d{1,6}(?:-\d{1,6})?)\b/;

const UNBROKEN = { whiteSpace: 'nowrap' } as const;

export const keepNumbersWhole: typeof Native.keepNumbersWhole = (text) =>
  text.split(DOCUMENT_NUMBER).map((part, place) =>
    place % 2 === 0 ? (
      part
    ) : (
      <span key={place} style={UNBROKEN}>
        {part}
      </span>
    ),
  );
