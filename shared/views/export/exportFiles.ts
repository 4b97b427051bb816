import {
  invoiceBalance,
  type InvoiceBalance,
} from '../../rules/documents/invoiceBalance';
import { rowsByInvoice } from '../../rules/standing/customerFigures';
import { fieldsOf, MODELS } from '../../model/models';
import { isUnmerged } from '../../rules/people/survivorOf';
import {
  RESOURCES,
  type RecordOf,
  type Resource,
} from '../../model/records/resources';
import type { BillingDocument, User } from '../../model/records/types';
import { asWords } from '../../helpers/asWords';
import { byCreation } from '../../helpers/recordOrder';
import {
  modelTables,
  type Column,
  type Layout,
  type Table,
} from './modelTables';
import { csvParts } from './toCsv';

export interface WholeAccount {
  user: User;
  all<R extends Resource>(resource: R): readonly RecordOf[R][];
}

function tablesOf<R extends Resource>(
  account: WholeAccount,
  resource: R,
  layout: Partial<Layout<RecordOf[R]>> = {},
  belongs: (record: RecordOf[R]) => boolean = () => true,
): Table[] {
  const records = account.all(resource).filter(belongs).sort(byCreation);
  const noun = asWords(MODELS[resource].noun);
  return modelTables(fieldsOf(resource), records, {
    name: resource,
    noun,
    ...layout,
  });
}

/** Customers, invoices and payments also name what they link to, under headings that an import reads back. */
function* ledgerTables(account: WholeAccount): Generator<Table> {
  const names = new Map(account.all('customers').map((c) => [c.id, c.name]));
  const numbers = new Map<string | null, string | null>(
    account.all('documents').map(({ id, number }) => [id, number]),
  );
  const rows = rowsByInvoice(account.all('payments'));
  const leading: Column<{ customerId: string }>[] = [
    { heading: 'Customer', cell: ({ customerId }) => names.get(customerId) },
    { heading: 'Currency', cell: () => account.user.currency },
  ];
  const figure = (name: keyof InvoiceBalance): Column<BillingDocument> => ({
    heading: name === 'credited' ? 'Written off' : asWords(name),
    cell: (each) => invoiceBalance(each, rows.get(each.id) ?? [])[name],
  });

  yield* tablesOf(
    account,
    'customers',
    { headings: { mergedInto: null } },
    isUnmerged,
  );
  // Among the others, an import would take these for customers of their own.
  yield* tablesOf(
    account,
    'customers',
    {
      name: 'merged-customers',
      noun: 'Merged customer',
    },
    (each) => !isUnmerged(each),
  );
  yield* tablesOf(
    account,
    'documents',
    {
      name: 'invoices',
      noun: 'Invoice',
      leading: [
        ...leading,
        ...(['credited', 'paid', 'outstanding'] as const).map(figure),
      ],
      headings: { number: 'Invoice number', orderTitle: 'Title' },
    },
    ({ kind }) => kind === 'invoice',
  );
  yield* tablesOf(
    account,
    'documents',
    { name: 'quotations', noun: 'Quotation', leading },
    ({ kind }) => kind === 'quotation',
  );
  yield* tablesOf(account, 'payments', {
    leading: [
      ...leading,
      { heading: 'Invoice number', cell: (row) => numbers.get(row.documentId) },
    ],
    headings: {
      date: 'Payment date',
      number: 'Credit note',
      tax: 'Credit note tax',
    },
  });
}

const LAID_OUT: Resource[] = [
  'customers',
  'documents',
  'payments',
  'share-links',
  'logos',
];

function* allTables(account: WholeAccount): Generator<Table> {
  yield* ledgerTables(account);
  // An export gets passed on, and a link's address would open the album to whoever has it.
  yield* tablesOf(account, 'share-links', {
    headings: { token: null, url: null },
  });
  // A picture is too long for a spreadsheet's cell.
  yield* tablesOf(account, 'logos', { headings: { image: null } });
  for (const resource of RESOURCES) {
    if (!LAID_OUT.includes(resource)) yield* tablesOf(account, resource);
  }
  yield* modelTables(fieldsOf('me'), [account.user], {
    name: 'settings',
    noun: 'Account',
  });
}

/** Every record of an account as CSV files, made one at a time. */
export function* exportFiles(
  account: WholeAccount,
): Generator<[name: string, parts: Iterable<string>]> {
  for (const { name, headings, rows } of allTables(account)) {
    yield [`${name}.csv`, csvParts(headings, rows, account.user.currency)];
  }
}
