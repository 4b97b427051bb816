import {
  paymentReminder,
  type PaymentReminder,
} from '@pbm/shared/views/history/reminder';
import { toDecimal } from '@pbm/shared/helpers/money/amount';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { CAN_SHARE_LINKS, shareMessage } from '@/platform/linkSharing';
import { LOCALE } from '@/platform/locale';
import { RADIUS, SPACE } from '@/theme/tokens';
import { mailLink } from '../customers/contactLinks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { reportEdit } from './reportEdit';

/** Resolves to false where the message went nowhere. */
type HandOver = (reminder: PaymentReminder) => Promise<boolean>;

const byMail: HandOver = async ({ to, subject, message }) => {
  await openURL(mailLink(to ?? '', { subject, body: message }));
  return true;
};
const byShareSheet: HandOver = ({ subject, message }) =>
  shareMessage(subject, message);
const byClipboard: HandOver = ({ message }) => setStringAsync(message);

/** A ready message for an overdue invoice. Handing it to another app logs it. */
export function RemindSheet({ invoiceId }: { invoiceId: string }): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const { sync } = useSession();
  const { colors } = useTheme();
  const { format, digits } = useMoney();
  const sheet = useSheet();
  const toast = useToast();
  const attempt = useAttempt();

  const { user } = studio;
  const invoice = studio.get('documents', invoiceId);
  const customer = invoice && studio.get('customers', invoice.customerId);
  const rows = studio.list('payments', 'documentId', invoiceId);
  const reminder =
    customer &&
    paymentReminder({ user, locale: LOCALE, today }, invoice, rows, customer);
  if (!reminder) {
    return (
      <Sheet title="Reminder">
        <ThemedText>Nothing is due on this invoice any more.</ThemedText>
      </Sheet>
    );
  }
  const { held } = studio.totalsOf(customer.id, today);

  const send = (handOver: HandOver, done = 'Reminder logged.'): void =>
    attempt(async () => {
      if (!(await handOver(reminder))) return;
      sheet.close();
      const amount = toDecimal(reminder.dueNow, digits);
      const line = reportEdit({
        kind: 'reminded',
        subject: 'invoice',
        recordId: invoiceId,
        amount,
      });
      // A Retry of its own, which does not send the message again.
      attempt(() => sync.save(line).then(() => toast({ message: done })));
    });
  const otherKind = reminder.to ? 'secondary' : 'primary';

  return (
    <Sheet title="Reminder">
      <ThemedText variant="small" color="muted">
        {reminder.to
          ? `To ${reminder.to}`
          : `${customer.name} has no e-mail address here.`}
      </ThemedText>
      <ThemedText
        selectable
        variant="small"
        style={{
          padding: SPACE.md,
          borderRadius: RADIUS.control,
          backgroundColor: colors.surface,
        }}
      >
        {reminder.message}
      </ThemedText>
      {held > 0 && (
        <Banner
          tone="warning"
          message={`You hold ${format(held)} of theirs. Use it on the invoice first, to ask only for the rest.`}
        />
      )}
      {user.paymentInstructions === '' && (
        <Banner
          tone="muted"
          message="To say how to pay, add payment instructions to your business details in Settings."
        />
      )}
      <Row wrap>
        {CAN_SHARE_LINKS ? (
          <Button
            grow
            kind={otherKind}
            icon="share-outline"
            label="Share message"
            onPress={() => send(byShareSheet)}
          />
        ) : (
          <Button
            grow
            kind={otherKind}
            icon="copy-outline"
            label="Copy message"
            onPress={() => send(byClipboard, 'Copied, and logged as sent.')}
          />
        )}
        {reminder.to && (
          <Button
            grow
            icon="mail-outline"
            label="Send by e-mail"
            onPress={() => send(byMail)}
          />
        )}
      </Row>
    </Sheet>
  );
}
