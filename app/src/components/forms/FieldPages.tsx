import { Fragment, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Arrows } from '../ui/Arrows';
import { FirstRowsFirst } from '../ui/FirstRowsFirst';
import { layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';

export const PER_PAGE = 20;
const SCREENFUL = 4;

const pageOf = (index: number): number =>
  Math.floor(Math.max(index, 0) / PER_PAGE);

interface Props {
  /** The list's path in the form, which is also its word on screen, such as `lines`. */
  name: string;
  items: readonly { id: string }[];
  children: (index: number) => ReactNode;
}

/** The page on show. It follows an added item, and the first fault of a refused save. */
function usePage(name: string, count: number): [number, (to: number) => void] {
  const { errors, submitCount } = useFormState({ name });
  const [page, setPage] = useState(0);
  const [seen, setSeen] = useState({ count, submitCount });
  if (seen.count !== count || seen.submitCount !== submitCount) {
    setSeen({ count, submitCount });
    const faults: unknown = errors[name];
    if (count > seen.count) setPage(pageOf(count - 1));
    else if (submitCount > seen.submitCount && Array.isArray(faults))
      setPage(pageOf(faults.findIndex(Boolean)));
  }
  return [Math.min(page, pageOf(count - 1)), setPage];
}

/** A list in a form, a page at a time, since every field on show slows opening and typing. */
export function FieldPages({ name, items, children }: Props): ReactNode {
  const [page, turnTo] = usePage(name, items.length);
  const pages = Math.ceil(items.length / PER_PAGE);
  const from = page * PER_PAGE;
  const shown = items.slice(from, from + PER_PAGE);
  const to = from + shown.length;
  return (
    <>
      {items.length > PER_PAGE && (
        <Row>
          <ThemedText aria-live="polite" color="muted" style={layout.fill}>
            {`${from + 1} to ${to} of ${items.length} ${name}`}
          </ThemedText>
          <Arrows
            unit={name}
            onStep={(steps) => turnTo((page + steps + pages) % pages)}
          />
        </Row>
      )}
      <FirstRowsFirst rows={shown} screenful={SCREENFUL}>
        {(item, index) => (
          <Fragment key={item.id}>{children(from + index)}</Fragment>
        )}
      </FirstRowsFirst>
      {items.length > PER_PAGE && (
        <ThemedText variant="small" color="muted">
          {`${items.length - shown.length} more on the other pages, with the arrows above.`}
        </ThemedText>
      )}
    </>
  );
}
