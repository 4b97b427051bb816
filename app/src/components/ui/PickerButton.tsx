import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Picker } from './Picker';

interface Props extends Omit<ButtonProps, 'onPress'> {
  /** Called only while the list is open, since it may go through every record. */
  picker: () => Omit<ComponentProps<typeof Picker>, 'onClose'>;
}

export function PickerButton({ picker, ...button }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      {isOpen && <Picker {...picker()} onClose={() => setOpen(false)} />}
    </>
  );
}
