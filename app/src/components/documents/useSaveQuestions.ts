import type {
  Ask,
  SaveQuestion,
} from '@pbm/shared/rules/documents/SaveQuestion';
import type { MoneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import { useMoney } from '@/hooks/useMoney';
import { useDialog } from '@/platform/dialog';

interface Wording {
  title: string;
  message: string;
  yes: string;
  no?: string;
}

function wordingOf(question: SaveQuestion, format: MoneyFormatter): Wording {
  switch (question.about) {
    case 'added':
      return {
        title: 'Does this add to the price?',
        message: `What you added comes to ${format(question.amount)}. On top, the order's price rises by that much.`,
        yes: 'On top of the price',
        no: 'Part of the price',
      };
    case 'lowered':
      return {
        title: 'Does the price fall too?',
        message: `This invoice is now ${format(question.amount)} less. If the order's price stays, that can be invoiced later.`,
        yes: 'Lower the price',
        no: 'Keep the price',
      };
    case 'over':
      return {
        title: 'Bill more than was agreed?',
        message: `The order's invoices would come to ${format(question.amount)} more than its price.`,
        yes: 'Raise the price',
        no: 'Bill it anyway',
      };
    case 'held':
      return {
        title: `Hold ${format(question.amount)} for the customer?`,
        message:
          'More has been paid than the new total. What is held keeps its date, and can pay another invoice or be refunded.',
        yes: 'Hold it',
      };
    case 'year':
      return {
        title: `Number it in ${question.year}?`,
        message: `${question.number} cannot change. A copy with a number in ${question.year} can take this draft's place.`,
        yes: 'Use a copy',
        no: 'Keep the number',
      };
    case 'zero':
      return {
        title: `Save an invoice of ${format(0)}?`,
        message: 'It takes a number, and asks for nothing.',
        yes: 'Save it',
      };
  }
}

/** Puts the questions of a document's save to the user. */
export function useSaveQuestions(): Ask {
  const dialog = useDialog();
  const { format } = useMoney();
  return async (question) => {
    const { yes, no, ...text } = wordingOf(question, format);
    const choices = (no ? [yes, no] : [yes]).map((label) => ({ label }));
    const choice = await dialog({ ...text, choices, cancel: 'Keep editing' });
    return choice === null ? null : choice === 0;
  };
}
