import {
  paymentReminders,
  type PaymentReminder,
} from '@pbm/shared/views/history/reminder';
import { toDecimal } from '@pbm/shared/helpers/money/amount';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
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
import { customerFile } from '../documents/customerFile';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Segments, type Option } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { reportEdit } from './reportEdit';
import { ShareInvoicesButton } from './ShareInvoicesButton';

/** Resolves to false where the message went nowhere. */
type HandOver = (reminder: PaymentReminder) => Promise<boolean>;

const byMail: HandOver = async ({ to, subject, message }) => {
  await openURL(mailLink(to ?? '', { subject, body: message }));
  return true;
};
const byShareSheet: HandOver = ({ subject, message }) =>
  shareMessage(subject, message);
const byClipboard: HandOver = ({ message }) => setStringAsync(message);

const invoiceIdsOf = ({ late }: PaymentReminder): string[] =>
  late.map(({ invoice }) => invoice.id);

const asOption = (reminder: PaymentReminder): Option<string> => ({
  value: invoiceIdsOf(reminder)[0] ?? '',
  label: reminder.payer,
});

interface Props {
  customerId: string;
  /** It opens on this invoice's payer. */
  invoiceId?: string;
}

/** A ready message for all that one payer has overdue. Handing it to another app logs it. */
export function RemindSheet({ customerId, invoiceId }: Props): ReactNode {
  const studio = useStudio();
  const today = useToday();
  const { sync } = useSession();
  const { colors } = useTheme();
  const { format, digits } = useMoney();
  const sheet = useSheet();
  const toast = useToast();
  const attempt = useAttempt();
  const [chosenId, choose] = useState(invoiceId);

  const { user } = studio;
  const reminders = studio.get('customers', customerId)
    ? paymentReminders(
        { user, locale: LOCALE, today },
        customerFile(studio, customerId),
      )
    : [];
  const reminder =
    reminders.find((each) => invoiceIdsOf(each).includes(chosenId ?? '')) ??
    reminders[0];
  if (!reminder) {
    return (
      <Sheet title="Reminder">
        <ThemedText>Nothing is overdue any more.</ThemedText>
      </Sheet>
    );
  }
  const { held } = studio.totalsOf(customerId, today);

  const log = (done = 'Reminder logged.'): void => {
    sheet.close();
    const lines = reminder.late.map(({ invoice, amount }) =>
      reportEdit({
        kind: 'reminded',
        subject: 'invoice',
        recordId: invoice.id,
        amount: toDecimal(amount, digits),
      }),
    );
    // A Retry of its own, which does not send the message again.
    attempt(() => sync.save(...lines).then(() => toast({ message: done })));
  };
  const send = (handOver: HandOver, done?: string): void =>
    attempt(async () => {
      if (await handOver(reminder)) log(done);
    });
  const otherKind = reminder.to ? 'secondary' : 'primary';

  return (
    <Sheet title="Reminder">
      {reminders.length > 1 && (
        <Segments
          label="Payer"
          options={reminders.map(asOption)}
          value={asOption(reminder).value}
          onChange={choose}
        />
      )}
      <ThemedText variant="small" color="muted">
        {reminder.to
          ? `To ${reminder.to}`
          : `${reminder.payer} has no e-mail address here.`}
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
      {!reminder.saysHowToPay && (
        <Banner
          tone="muted"
          message="To say how to pay, add a pay link or payment instructions in Settings."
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
      <ShareInvoicesButton
        customerId={customerId}
        reminder={reminder}
        onShared={log}
      />
    </Sheet>
  );
}
