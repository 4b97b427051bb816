import type { FileContents } from '../read/entries';
import { decideBalances, withinBalances } from './decideBalances';
import { decideBookings } from './decideBookings';
import { decideInvoices } from './decideInvoices';
import { decidePayments } from './decidePayments';
import { Plan, type AccountState, type Occasion } from './Plan';

/** Works out what a file and the user's answers do to an account, and what is still to be asked. */
export async function decideImport(
  account: AccountState,
  file: FileContents,
  occasion: Occasion,
): Promise<Plan> {
  const { people, balances, bookings, invoices, money } = file;
  const named = [...bookings, ...invoices, ...money].flatMap(
    ({ person }) => person ?? [],
  );
  const plan = new Plan(account, occasion, [...new Set([...people, ...named])]);
  plan.customers.asks = file.kind !== 'customers';

  await decideBalances(plan, balances);
  await withinBalances(
    plan,
    invoices.every((each) => each.isPaidStated),
    async () => {
      await decideBookings(plan, bookings);
      await decideInvoices(plan, invoices);
      await decidePayments(plan, file);
    },
  );
  for (const person of people) {
    const { row } = person;
    const [id] = plan.findings.attempt([row], () => [
      plan.customers.idOf(person, row),
    ]);
    const before = plan.records.get('customers', id);
    if (!id || (!before && plan.findings.isLeftOut(person.row))) continue;
    await plan.take([{ row, person }]);
    const isKnown =
      before === plan.records.get('customers', id) &&
      before?.importId !== plan.id;
    if (file.kind === 'customers' && before && isKnown)
      plan.findings.skip([row], `${before.name} is here already.`);
  }
  return plan;
}
