import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { act, anyAction } from '@pbm/shared/testing/randomMoney';
import { TestStudio } from '@pbm/shared/testing/TestStudio';
import { exportFiles } from '@pbm/shared/views/export/exportFiles';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { totalsOf } from '../../backend/imports/summarise';
import { Account } from './Account';

test('a studio’s own invoices and payments, exported as CSV, give its totals again and ask nothing', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyAction, { maxLength: 30, size: 'max' }),
      async (actions) => {
        const studio = new TestStudio();
        for (const action of actions) {
          await act(studio, action).catch((error: unknown) => {
            if (!(error instanceof Refusal)) throw error;
          });
        }
        // The backend would have numbered them.
        for (const [at, document] of studio.rows('documents').entries())
          document.number = `N-${at}`;
        const { user } = studio;
        const files = new Map(
          exportFiles({ user, all: (resource) => studio.rows(resource) }),
        );
        const account = new Account();
        for (const name of ['invoices.csv', 'payments.csv']) {
          const text = [...(files.get(name) ?? [])].join('').trim();
          if (text.includes('\n'))
            expect((await account.take(text)).asked, text).toEqual([]);
        }
        const records = {
          documents: studio.rows('documents'),
          payments: studio.rows('payments'),
        };
        expect(totalsOf(account.records, user)).toEqual(
          totalsOf(records, user),
        );
      },
    ),
    { seed: 22, numRuns: 60 },
  );
}, 600_000);
