import { formatDay, formatInstant } from '@pbm/shared/dates/formatDate';
import { parseDecimal } from '@pbm/shared/money/amount';
import type { MoneyFormatter } from '@pbm/shared/money/formatMoney';
import type { Field, Fields } from '@pbm/shared/model/Field';
import { MODELS } from '@pbm/shared/model/models';
import type { Resource } from '@pbm/shared/records/resources';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import type { Write } from '@pbm/shared/writes/write';
import { LOCALE } from '@/platform/locale';
import type { Studio } from '@/sync/Studio';

const VERBS: Record<Write['op'], string> = {
  create: 'New',
  update: 'Change to',
  delete: 'Deletion of',
};

const LINKED: Partial<Record<string, [label: string, resource: Resource]>> = {
  customerId: ['Customer', 'customers'],
  orderId: ['Order', 'orders'],
  documentId: ['Invoice', 'documents'],
  sourceQuotationId: ['From quotation', 'documents'],
  catalogItemId: ['Item', 'catalog'],
};

const UNSAID = ['id', 'kind', 'assignedLineIds'];
const CHOICES = ['method', 'status', 'theme'];

function nameOf(studio: Studio, resource: Resource, id: string): string {
  const record = studio.get(resource, id);
  if (!record) return '';
  if ('number' in record) return joinDetails(record.number, record.billTo.name);
  return 'name' in record ? record.name : 'title' in record ? record.title : '';
}

function asWords(name: string): string {
  const words = name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function scalarText(
  field: string,
  kind: Field['kind'] | undefined,
  value: string,
  format: MoneyFormatter,
): string {
  const amount = kind === 'amount' ? parseDecimal(value) : null;
  if (amount !== null) return amount ? format(amount) : '';
  if (kind === 'day') return formatDay(value);
  if (kind === 'instant') return formatInstant(value, LOCALE);
  return CHOICES.includes(field) ? asWords(value) : value;
}

function fieldLines(
  fields: Fields,
  body: object,
  studio: Studio,
  format: MoneyFormatter,
): string[] {
  return Object.entries(body).flatMap(([field, value]: [string, unknown]) => {
    if (!value || UNSAID.includes(field)) return [];
    const link = LINKED[field];
    const texts = [value].flat().map((item: unknown) => {
      if (typeof item === 'object' && item)
        return fieldLines(
          fields[field]?.parts ?? {},
          item,
          studio,
          format,
        ).join(', ');
      if (item === true) return 'Yes';
      return link
        ? nameOf(studio, link[1], String(item))
        : scalarText(field, fields[field]?.kind, String(item), format);
    });
    const label = link?.[0] ?? asWords(field);
    return texts
      .filter(Boolean)
      .map((text) =>
        typeof value === 'object' && text.includes(':')
          ? `• ${text}`
          : `${label}: ${text}`,
      );
  });
}

/** A waiting or refused change in words, so that it can be checked or typed in again. */
export function describeWrite(
  write: Write,
  studio: Studio,
  format: MoneyFormatter,
): { title: string; contents: string } {
  const { resource, id, op, body } = write;
  const contents = fieldLines(
    MODELS[resource].fields,
    body,
    studio,
    format,
  ).join('\n');
  if (resource === 'me') return { title: 'Change to settings', contents };
  const hasKinds = resource === 'documents' || resource === 'payments';
  const kind = hasKinds ? (body.kind ?? studio.get(resource, id)?.kind) : null;
  const noun = typeof kind === 'string' ? kind : MODELS[resource].noun;
  return {
    title: joinDetails(
      `${VERBS[op]} ${noun}`,
      op !== 'create' && nameOf(studio, resource, id),
    ),
    contents,
  };
}
