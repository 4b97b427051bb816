import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';

interface Props extends Pick<ButtonProps, 'label' | 'onPress'> {
  held: Milli;
}

/** On an order or an invoice: that its customer has money held, and one thing to do about it. */
export function HeldBanner({ held, ...action }: Props): ReactNode {
  const message = `${useMoney().format(held)} is held for this customer.`;
  return (
    <Banner
      tone="success"
      icon="wallet-outline"
      message={message}
      action={action}
    />
  );
}
