import { localDay, type Day } from '@pbm/shared/helpers/dates/day';
import { formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { moneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import {
  movedMonths,
  type MovedMonth,
} from '@pbm/shared/views/books/endedMonths';
import { Layer } from './cache/Layer';
import type { Records } from './cache/Records';
import { correctedEdits } from './queue/correction';
import { laySave, type Planning } from './queue/layWrite';
import type { AnyEdit } from './queue/queueEdits';
import type { Studio } from './Studio';
import type { StudioSync } from './StudioSync';

interface Options extends Planning {
  locale: string;
  confirm: (question: {
    title: string;
    message: string;
    confirm: string;
    destructive: boolean;
  }) => Promise<boolean>;
}

// The trial must not lose to a stored edit from a device with a fast clock.
const AFTER_EVERY_EDIT = '2999-01-01T00:00:00.000Z';

/** True where the user has just dated something new in that month. Entering it late is no correction. */
function entersLate(edits: readonly AnyEdit[], month: Day): boolean {
  const inBooks = edits.filter(isInBooks);
  const isDatedIn = (edit: AnyEdit): boolean => {
    const { date, issueDate } = bodyOf(edit);
    return String(date ?? issueDate).startsWith(month.slice(0, 7));
  };
  return inBooks.every(({ op }) => op === 'create') && inBooks.some(isDatedIn);
}

const isInBooks = ({ resource }: AnyEdit): boolean =>
  resource === 'documents' ||
  resource === 'payments' ||
  resource === 'expenses';

const bodyOf = (edit: AnyEdit): Record<string, unknown> => ({ ...edit.body });

async function monthsMovedBy(
  edits: readonly AnyEdit[],
  studio: Studio,
  planning: Planning,
): Promise<MovedMonth[]> {
  const before: Records = {
    ...studio,
    list: (...query) => [...studio.list(...query)],
    all: (resource) => [...studio.all(resource)],
    wasRemoved: () => false,
  };
  const after = new Layer(before);
  const writes = edits.map((edit) => ({
    ...edit,
    body: bodyOf(edit),
    updatedAt: AFTER_EVERY_EDIT,
  }));
  await laySave(after, { writes }, planning);
  const today = localDay(planning.clock.now());
  const terms = {
    digits: currencyDigits(studio.user.currency),
    dayOf: localDay,
  };
  return movedMonths(
    before,
    after,
    after.changes.values(),
    today,
    terms,
  ).filter(({ month }) => !entersLate(edits, month));
}

/** `sync`, but a save that would change the books of an ended month first names the month and the figures, whichever screen makes it. */
export function guardEndedMonths(
  sync: StudioSync,
  options: Options,
): StudioSync {
  async function approve(edits: readonly AnyEdit[]): Promise<void> {
    if (!edits.some(isInBooks)) return;
    const studio = sync.studio();
    const moved = await monthsMovedBy(edits, studio, options);
    if (moved.length === 0) return;

    const money = moneyFormatter(studio.user.currency, options.locale);
    const months = moved.map(({ month }) => formatMonth(month)).join(' and ');
    const accounts = moved.map(({ month, figures }) =>
      [
        `${formatMonth(month)}:`,
        ...figures.map(
          ({ label, from, to }) =>
            `${label} from ${money(from)} to ${money(to)}`,
        ),
      ].join('\n'),
    );
    const agreed = await options.confirm({
      title: `Change the books of ${months}?`,
      message: [
        ...accounts,
        'If you have filed these figures, your tax return may need correcting.',
      ].join('\n\n'),
      confirm: 'Change the books',
      destructive: true,
    });
    const detail = `Not saved. The books of ${months} stay as they were.`;
    if (!agreed) throw new Refusal('invalid', { detail });
  }

  /** All that a refused save would do if it were sent again, as it is or with a form's `edits`. */
  function takenUp(
    key: string,
    edits?: readonly AnyEdit[],
  ): readonly AnyEdit[] {
    const refused = sync.status().notSaved.find((each) => each.key === key);
    if (!refused || !edits) return edits ?? refused?.writes ?? [];
    const source = { ...sync.studio(), wasRemoved: () => false };
    return correctedEdits(source, { ...refused, refused, place: 0 }, edits);
  }

  return {
    ...sync,
    save: (...edits) => approve(edits).then(() => sync.save(...edits)),
    retryNotSaved: (key) =>
      approve(takenUp(key)).then(() => sync.retryNotSaved(key)),
    correctNotSaved: (key, ...edits) =>
      approve(takenUp(key, edits)).then(() =>
        sync.correctNotSaved(key, ...edits),
      ),
  };
}
