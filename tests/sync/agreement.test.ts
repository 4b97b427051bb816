import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { customerHistory } from '@pbm/shared/views/history/customerHistory';
import {
  customerStatement,
  type Period,
} from '@pbm/shared/views/history/customerStatement';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import {
  HISTORY_DECIMALS,
  STATEMENT_DECIMALS,
} from '@pbm/shared/views/history/replyDecimals';
import { fromWire } from '@pbm/shared/model/records/wire';
import { expect, test } from 'vitest';
import { callApi } from '../../app/src/sync/callApi';
import { newJob } from './support/edits';
import { NaiveBooks, type Movement } from './support/NaiveBooks';
import { randomEdits } from './support/randomEdits';
import { seededRandom } from './support/seededRandom';
import { TestPhone, TODAY } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();

const PERIODS: Period[] = [
  { to: '2027-01-31' },
  { from: '2027-02-01', to: '2027-02-28' },
  { from: '2027-03-01' },
];

const owed = (movements: Movement[]) =>
  sumBy(movements, ({ billed, paid }) => billed - paid) * 10;

function modelFigures(all: Movement[]) {
  const issued = all.filter(({ isDraft }) => !isDraft);
  return {
    totals: {
      billed: sumBy(all, ({ billed }) => billed) * 10,
      paid: sumBy(all, ({ paid }) => paid) * 10,
      outstanding: owed(all),
      unsent: owed(all.filter(({ isDraft }) => isDraft)),
      overdue: owed(issued.filter(({ dueDate }) => dueDate < TODAY)),
    },
    // Each opening is the closing before it, so the statements chain.
    statements: PERIODS.map(({ from = '', to = '9' }) => ({
      opening: owed(issued.filter(({ date }) => date < from)),
      closing: owed(issued.filter(({ date }) => date <= to)),
    })),
  };
}

function checkPhone({ studio }: TestPhone, books: NaiveBooks, id: string) {
  const { totals, statements } = modelFigures(books.movements(id));
  const records = studio.recordsOf(id);
  expect(studio.totalsOf(id, TODAY)).toMatchObject(totals);
  expect(customerHistory(records, studio.user).at(-1)?.balance ?? 0).toBe(
    totals.outstanding,
  );
  expect(
    PERIODS.map((period) => customerStatement(records, period, studio.user)),
  ).toMatchObject(statements);
}

test.each([1, 2, 3, 4, 5, 6])(
  'the phone, the REST routes and a naive model agree after any allowed actions: seed %i',
  async (seed) => {
    const account = await backend.newAccount();
    const random = seededRandom(seed);
    const phone = await TestPhone.open(account, { online: false });
    const books = new NaiveBooks();
    for (let step = 0; step < 90; step++) {
      const edits = step
        ? randomEdits(phone.studio, random)
        : newJob(1000, random.uuid).edits;
      try {
        await phone.save(...edits);
        for (const edit of edits) books.accept(edit);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      if (step % 30 === 29) await phone.connect();
      phone.sync.setOnline(false);
      for (const { id } of phone.studio.all('customers'))
        checkPhone(phone, books, id);
    }
    expect(phone.status).toMatchObject({ pendingCount: 0, notSaved: [] });
    expect(phone.studio.all('payments')).not.toEqual([]);

    const get = async (path: string) =>
      fromWire(await callApi(account.transport, 'GET', path), {
        ...HISTORY_DECIMALS,
        ...STATEMENT_DECIMALS,
      });
    for (const { id } of phone.studio.all('customers')) {
      const { totals, statements } = modelFigures(books.movements(id));
      const entries = customerHistory(
        phone.studio.recordsOf(id),
        phone.studio.user,
      ).map(({ kind, record, date, balance }) => ({
        kind,
        id: record.id,
        date,
        balance,
      }));
      expect(
        await get(`/customers/${id}/history?today=${TODAY}`),
      ).toMatchObject({ totals, entries });
      const replies = PERIODS.map((period) =>
        get(`/customers/${id}/statement?${new URLSearchParams({ ...period })}`),
      );
      expect(await Promise.all(replies)).toMatchObject(statements);
    }
  },
);
