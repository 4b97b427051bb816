import { useState, type ReactNode } from 'react';
import { get, useFormContext, useFormState } from 'react-hook-form';
import { SPACE } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  /** Names what is inside, so that nobody has to open it to find out. */
  label: string;
  /** The paths of the fields inside. */
  names: readonly string[];
  /** Left out, it starts open when one of its fields holds something. */
  startsOpen?: boolean;
  children: ReactNode;
}

/** Fields that most people leave alone. A fault in one of them opens it. */
export function Fold({ label, names, startsOpen, children }: Props): ReactNode {
  const { getValues } = useFormContext<Record<string, string | unknown[]>>();
  const { errors } = useFormState({ name: names });
  const [isOpen, setOpen] = useState(
    () => startsOpen ?? names.some((name) => getValues(name).length > 0),
  );
  if (!isOpen && names.some((name) => get(errors, name))) setOpen(true);
  return (
    <>
      <Tappable
        aria-label={label}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[layout.row, { gap: SPACE.xs, marginVertical: -SPACE.sm }]}
      >
        <Icon
          name={isOpen ? 'chevron-down' : 'chevron-forward'}
          color="brand"
          size={16}
        />
        <ThemedText strong variant="small" color="brand" style={layout.fill}>
          {label}
        </ThemedText>
      </Tappable>
      {isOpen && children}
    </>
  );
}
