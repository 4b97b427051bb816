import { addDays } from '@pbm/shared/helpers/dates/day';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import type {
  FileKind,
  ImportQuestion,
} from '@pbm/shared/model/imports/ImportReport';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { totalsOf } from '../../backend/imports/summarise';
import { Account } from './Account';

const FAMILIES = ['Clarke', 'Oduya', 'Marsh'];

/** No two jobs share a price or a payment's amount, so that a question's words tell which job it means. */
const studio = fc
  .array(
    fc.record({
      family: fc.constantFrom(...FAMILIES),
      week: fc.nat(20),
      gaps: fc.array(fc.nat(40), { maxLength: 3 }),
    }),
    { minLength: 1, maxLength: 6 },
  )
  .map((jobs) =>
    jobs.map(({ family, week, gaps }, at) => {
      const booked = addDays('2025-01-06', week * 7 + at);
      const price = 2000 + 111 * at;
      const amounts = [300 + at, 500.5 + at, price - 800.5 - 2 * at];
      const payments = gaps.map((_, n) => ({
        amount: amounts[n],
        day: addDays(booked, sumBy(gaps.slice(0, n + 1), Number)),
      }));
      const paid = sumBy(payments, ({ amount }) => amount);
      const name = `Emma & Tom ${family}`;
      return {
        family,
        name,
        booked,
        price,
        payments,
        paid,
        number: `A-${at}`,
        otherNumber: `PX-${at}`,
      };
    }),
  );
type Job = (typeof studio extends fc.Arbitrary<infer T> ? T : never)[number];

interface Layout {
  kind: FileKind;
  headings: string;
  rows: (job: Job, jobs: Job[]) => unknown[][];
}
const layout = (kind: FileKind, headings: string, rows: Layout['rows']) => ({
  kind,
  headings,
  rows,
  [fc.toStringMethod]: () => headings,
});
const payments = (cells: (job: Job) => string[]) =>
  layout('payments', 'Client,Invoice,Payment date,Amount', (job) =>
    job.payments.map(({ day, amount }) => [...cells(job), day, amount]),
  );
const ofFamily = (jobs: Job[], family: string) => {
  const own = jobs.filter((job) => job.family === family);
  return {
    first: own[0],
    billed: sumBy(own, (job) => job.price),
    paid: sumBy(own, (job) => job.paid),
  };
};

// prettier-ignore
const LAYOUTS = {
  customers: [layout('customers', 'Name,Email', (job) => [[job.name, `${job.family}@example.com`]])],
  invoices: [
    layout('invoices', 'Invoice,Client,Date,Total,Paid', (job) => [[job.number, job.name, job.booked, job.price, job.paid]]),
    layout('invoices', 'Invoice,Client,Date,Total,Balance,Last payment date', (job) => [[job.number, job.name, job.booked, job.price, job.price - job.paid || '$ -', job.payments.at(-1)?.day]]),
    layout('invoices', 'Client,Date,Total,Paid', (job) => [[job.name.toUpperCase(), job.booked, job.price, job.paid]]),
  ],
  bookings: [
    layout('bookings', 'Couple,Booked on,Wedding date,Price,Paid', (job) => [[job.name, job.booked, addDays(job.booked, 400), job.price, job.paid]]),
    layout('bookings', 'Couple,Wedding date,Price,Deposit,Deposit paid,Balance paid', ({ name, booked, price, paid, payments: [first] }) => [[name, addDays(booked, 700), price, first?.amount, first?.day, first && paid - first.amount]]),
  ],
  payments: [
    payments((job) => [job.name, job.number]),
    payments((job) => [job.name, '']),
    payments((job) => [job.name, job.otherNumber]),
    payments((job) => [`Emma ${job.family}`, job.number]),
  ],
  balances: [
    layout('balances', 'Client,Balance,Paid to date', (job, jobs) => {
      const { first, billed, paid } = ofFamily(jobs, job.family);
      return job === first ? [[job.name, billed - paid, paid]] : [];
    }),
  ],
};

const files = fc
  .tuple(...Object.values(LAYOUTS).map((each) => fc.constantFrom(...each)))
  .chain((all) => fc.shuffledSubarray(all, { minLength: 2 }))
  // A file of customers never asks, so it would not join a couple to the one of them who paid.
  .filter(
    (some) =>
      some.indexOf(LAYOUTS.customers[0]) < 1 ||
      !some.includes(LAYOUTS.payments[3]),
  )
  .filter((some) =>
    some.some(({ kind }) => kind === 'invoices' || kind === 'bookings'),
  );

function truthfully({ id, text, options }: ImportQuestion, job: Job) {
  const marks = [
    ` ${job.number} `,
    ` ${job.otherNumber} `,
    `, $${job.price.toLocaleString('en-US')}.00 with`,
  ];
  const own = options.find(
    (option) =>
      !option.text.includes('BF-') &&
      marks.some((mark) => option.text.includes(mark)),
  );
  const answer = {
    counted: 'already',
    payment: 'same',
    changed: 'update',
    customer: options[0].id,
    job: own?.id ?? 'new',
    number: own?.id ?? 'own',
  }[id.split(':')[0]];
  expect(answer, text).toBeDefined();
  return answer;
}

/** Each family's totals once the files are in, beside its true ones. */
async function outcomes(jobs: Job[], layouts: Layout[], answers: boolean) {
  const account = new Account();
  for (const { kind, headings, rows } of layouts) {
    const all = jobs.flatMap((job) =>
      rows(job, jobs).map((cells) => ({ job, line: cells.join() })),
    );
    const file = [headings, ...all.map(({ line }) => line)];
    const answer = (question: ImportQuestion) =>
      answers ? truthfully(question, all[question.rows[0] - 2].job) : undefined;
    if (all.length === 0) continue;
    const { questions, skipped } = await account.takeWith(
      { kind },
      file,
      answer,
    );
    const doubtful = questions.flatMap(({ id, rows }) =>
      id === 'counted' ? [] : rows,
    );
    expect(skipped.map(({ row }) => row)).toEqual(
      expect.arrayContaining(doubtful),
    );
    expect((await account.takeWith({ kind }, file, answer)).changes).toEqual(
      [],
    );
  }
  const { customers, documents, payments } = account.records;
  return FAMILIES.map((family) => {
    const ids = customers.flatMap(({ id, name }) =>
      name.toLowerCase().endsWith(family.toLowerCase()) ? id : [],
    );
    const isOwn = ({ customerId }: { customerId: string }) =>
      ids.includes(customerId);
    const { billed, paid, held } = totalsOf(
      { documents: documents.filter(isOwn), payments: payments.filter(isOwn) },
      account.user,
    );
    return {
      truth: ofFamily(jobs, family),
      billed: billed / 1000,
      paid: paid / 1000,
      held: held / 1000,
    };
  });
}

const RUNS = { seed: 22, numRuns: 150 };

test('any files of one studio, in any order and with truthful answers, give each customer’s totals exactly', async () => {
  await fc.assert(
    fc.asyncProperty(studio, files, async (jobs, layouts) => {
      for (const { truth, ...totals } of await outcomes(jobs, layouts, true))
        expect(totals).toEqual({
          billed: truth.billed,
          paid: truth.paid,
          held: 0,
        });
    }),
    RUNS,
  );
}, 600_000);

test('with no answers nothing counts twice, and the doubtful rows are listed', async () => {
  await fc.assert(
    fc.asyncProperty(studio, files, async (jobs, layouts) => {
      for (const { truth, billed, paid, held } of await outcomes(
        jobs,
        layouts,
        false,
      )) {
        expect(billed).toBeLessThanOrEqual(truth.billed);
        expect(paid + held).toBeLessThanOrEqual(truth.paid);
      }
    }),
    RUNS,
  );
}, 600_000);
