const grouped = new Intl.NumberFormat('en-US');

export const countOf = (count: number, noun: string): string =>
  `${grouped.format(count)} ${noun}${count === 1 ? '' : 's'}`;
