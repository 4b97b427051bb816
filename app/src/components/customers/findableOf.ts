import { lineText } from '@pbm/shared/views/history/lineText';
import { formatShoot, type Reader } from '@pbm/shared/rules/orders/shootTimes';
import type { Day } from '@pbm/shared/helpers/dates/day';
import { formatDay, formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import { isVoidEntry } from '@pbm/shared/views/history/customerHistory';
import { parseDecimal, type Milli } from '@pbm/shared/helpers/money/amount';
import type { MoneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import {
  KIND_LABELS,
  numberLabel,
  ORDER_STATUS_LABELS,
} from '@pbm/shared/model/records/labels';
import { foldText, searchableText } from '@pbm/shared/helpers/foldText';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { Studio } from '@/sync/Studio';
import { documentBadges } from '../documents/documentBadges';
import { describeTransfer } from '../payments/describePayment';
import type { Findable } from './filterHistory';
import type { Listed } from './historyItems';

interface Surroundings {
  studio: Studio;
  today: Day;
  reader: Reader;
  format: MoneyFormatter;
}

type Text = string | false | null | undefined;

interface Contents {
  words: Text[];
  codes?: Text[];
  amounts?: Milli[];
}

const descriptionsOf = (lines: readonly { description: string }[]): string[] =>
  lines.map(({ description }) => description);

function contentsOf(
  entry: Listed,
  { studio, today, reader, format }: Surroundings,
): Contents {
  switch (entry.kind) {
    case 'pinned':
      return { words: ['Pinned note', entry.record.notes] };
    case 'note': {
      const { text, orderId } = entry.record;
      return {
        words: ['Note', text, studio.get('orders', orderId ?? '')?.title],
      };
    }
    case 'shoot': {
      const { record, order } = entry;
      const { startsAt, timeZone } = record;
      const isCancelled =
        order.status === 'cancelled' && ORDER_STATUS_LABELS.cancelled;
      const when = formatShoot({ startsAt, timeZone }, reader);
      return {
        words: [
          'Shoot',
          record.type,
          record.location,
          order.title,
          when,
          isCancelled,
        ],
      };
    }
    case 'change': {
      const { record } = entry;
      const text = lineText(record, reader);
      const figures = record.differences.flatMap(({ form, from, to }) =>
        form === 'amount' ? [from, to] : [],
      );
      const amounts = [record.amount, ...figures].flatMap(
        (each) => parseDecimal(each ?? '') ?? [],
      );
      return { words: ['Change', text], codes: [record.number], amounts };
    }
    case 'order': {
      const { title, status, notes, lines } = entry.record;
      const words = [
        'Order',
        title,
        ORDER_STATUS_LABELS[status],
        notes,
        ...descriptionsOf(lines),
      ];
      return { words, amounts: [entry.amount] };
    }
    case 'quotation':
    case 'invoice': {
      const { record } = entry;
      const rows = studio.list('payments', 'documentId', record.id);
      const badges = documentBadges(record, rows, today).map(
        (each) => each && each.label,
      );
      return {
        words: [
          KIND_LABELS[entry.kind],
          numberLabel(record),
          record.orderTitle,
          record.reference,
          ...badges,
          ...descriptionsOf(record.lines),
        ],
        codes: [record.number, record.reference],
        amounts: [entry.amount],
      };
    }
    case 'payment':
    case 'refund':
    case 'credit':
    case 'tip': {
      const { title, subtitle } = describeTransfer(entry.rows, studio, format);
      const { parts } = entry;
      return {
        words: [
          title,
          subtitle,
          parts.some(isVoidEntry) && 'Void',
          ...parts.map(({ document }) => document?.orderTitle),
        ],
        codes: [
          entry.record.reference,
          entry.record.number,
          ...parts.map(({ document }) => document?.number),
        ],
        amounts: [entry, ...parts].map(({ amount }) => amount),
      };
    }
  }
}

/** What a row of the timeline shows, with its month's heading and the lines behind it. The running balance is left out. */
export function findableOf(entry: Listed, around: Surroundings): Findable {
  const { words, codes = [], amounts = [] } = contentsOf(entry, around);
  const dates =
    entry.kind === 'pinned'
      ? []
      : [formatDay(entry.date), formatMonth(entry.date)];
  return {
    text: searchableText(joinDetails(...words, ...dates)),
    codes: foldText(joinDetails(...codes)),
    amounts,
  };
}
