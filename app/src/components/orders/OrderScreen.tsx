import { oldestFirst } from '@pbm/shared/helpers/recordOrder';
import { byStart } from '@pbm/shared/rules/orders/firstShoot';
import { findPackages } from '@pbm/shared/rules/orders/findPackages';
import { orderItems } from '@pbm/shared/rules/orders/orderItems';
import { orderFigures } from '@pbm/shared/rules/orders/orderFigures';
import { ORDER_STATUS_LABELS } from '@pbm/shared/model/records/labels';
import type { Order } from '@pbm/shared/model/records/types';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { OwnChanges } from '../activity/OwnChanges';
import { OrderAlbums } from '../albums/OrderAlbums';
import { CustomerLink } from '../customers/CustomerLink';
import { DocumentRow } from '../documents/DocumentRow';
import { ExpenseRow } from '../expenses/ExpenseRow';
import { ExpenseSheet } from '../expenses/ExpenseSheet';
import { NoteRow } from '../notes/NoteRow';
import { ClashBanner } from '../sync/ClashBanner';
import { MainActions } from '../ui/ActionBar';
import { BadgeRow, PENDING_BADGE } from '../ui/Badge';
import { Button } from '../ui/Button';
import { FigureRow } from '../ui/FigureRow';
import { FirstRowsFirst } from '../ui/FirstRowsFirst';
import { Column, layout } from '../ui/layout';
import { MissingRecord } from '../ui/MissingRecord';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { EventRow } from './EventRow';
import { OldPriceQuestion } from './OldPriceQuestion';
import { orderBadge } from './orderBadge';
import { HeldLine, OrderBilling, OrderPanel, OrderSums } from './OrderBilling';
import { OrderHeader } from './OrderHeader';
import { OrderItemRow } from './OrderItemRow';
import { catalogueOf } from './orderRecords';
import { StatusSteps } from './StatusSteps';
import { useAdvance } from './useAdvance';
import { useOrderActions } from './useOrderActions';

function OrderDetail({
  order,
  studio,
}: {
  order: Order;
  studio: Studio;
}): ReactNode {
  const { id, lines, events } = order;
  const { status, next, advanceTo } = useAdvance(order, studio);
  const sheet = useSheet();
  const actions = useOrderActions(order, studio);
  const items = orderItems(findPackages(lines, catalogueOf(studio)));
  const documents = oldestFirst(studio.list('documents', 'orderId', id));
  const expenses = oldestFirst(studio.list('expenses', 'orderId', id));
  const notes = oldestFirst(studio.list('notes', 'orderId', id));
  const { revenue, cost, profit } = orderFigures(
    order,
    expenses,
    documents,
    studio.user,
  );

  return (
    <>
      <OrderHeader order={order} status={status} actions={actions} />
      <ScrollScreen>
        <Column padded>
          <View>
            <ThemedText role="heading" variant="title">
              {order.title}
            </ThemedText>
            <BadgeRow
              badges={[
                orderBadge(status),
                studio.isPending(id) && PENDING_BADGE,
              ]}
            />
          </View>
          {status !== 'cancelled' && <StatusSteps status={status} />}
          <ClashBanner id={id} studio={studio} />
          <OldPriceQuestion order={order} studio={studio} />
          <OrderPanel order={order} studio={studio} />
        </Column>
        <CustomerLink id={order.customerId} studio={studio} />
        <Section
          title="Events"
          empty={
            events.length === 0 && 'No date is set. Edit the order to add one.'
          }
        >
          {[...events].sort(byStart).map((event) => (
            <EventRow key={event.id} event={event} items={items} />
          ))}
        </Section>
        <Section
          title="Lines"
          hint="Tick what is delivered"
          empty={
            lines.length === 0 &&
            'Nothing is priced yet. Edit the order to add lines.'
          }
        >
          <FirstRowsFirst rows={items}>
            {(item) => (
              <OrderItemRow
                key={item[0].id}
                item={item}
                onTick={actions.setDelivered}
              />
            )}
          </FirstRowsFirst>
        </Section>
        <OrderSums order={order} studio={studio} />
        <Section
          title="Quotations and invoices"
          action={{
            label: 'Quotation',
            spoken: 'Create quotation',
            icon: 'add',
            onPress: () => actions.createDocument('quotation'),
          }}
        >
          {documents.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              studio={studio}
            />
          ))}
        </Section>
        <Column padded>
          <OrderBilling order={order} studio={studio} />
          <HeldLine order={order} studio={studio} />
        </Column>
        <Section
          title="Expenses"
          action={{
            label: 'Add expense',
            icon: 'add',
            onPress: () => sheet.open(<ExpenseSheet orderId={id} />),
          }}
          empty={expenses.length === 0 && 'No expenses for this order.'}
        >
          {expenses.map((expense) => (
            <ExpenseRow
              key={expense.id}
              expense={expense}
              pending={studio.isPending(expense.id)}
            />
          ))}
        </Section>
        <Section
          title={
            status === 'cancelled' ? 'Profit, had it gone ahead' : 'Profit'
          }
          hint="As priced, without tax"
        >
          <Column padded gap="xs">
            <FigureRow label="Revenue" value={revenue} />
            <FigureRow label="Cost" value={cost} />
            <FigureRow label="Profit" value={profit} strong />
          </Column>
        </Section>
        <OrderAlbums orderId={id} />
        {(order.notes !== '' || notes.length > 0) && (
          <Section title="Notes">
            {order.notes !== '' && (
              <ThemedText style={layout.padded}>{order.notes}</ThemedText>
            )}
            {notes.map((note) => (
              <NoteRow key={note.id} note={note} studio={studio} />
            ))}
          </Section>
        )}

        <OwnChanges of={order} studio={studio} />
      </ScrollScreen>
      <MainActions>
        <Button
          small
          grow
          kind="secondary"
          label="Create invoice"
          onPress={() => actions.createDocument('invoice')}
        />
        {next && (
          <Button
            small
            grow
            label={`Advance to ${ORDER_STATUS_LABELS[next]}`}
            onPress={() => advanceTo(next)}
          />
        )}
      </MainActions>
    </>
  );
}

export function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const studio = useStudio();
  const order = studio.get('orders', id);
  return order ? (
    <OrderDetail order={order} studio={studio} />
  ) : (
    <MissingRecord noun="order" />
  );
}
