import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import type { Catalogue } from '@pbm/shared/rules/orders/findPackages';
import {
  orderBilling,
  type OrderBilling,
} from '@pbm/shared/rules/orders/orderBilling';
import type { OrderRecords } from '@pbm/shared/rules/orders/OrderRecords';
import type { Order } from '@pbm/shared/model/records/types';
import { newId } from '@/platform/newId';
import type { Studio } from '@/sync/Studio';
import type { PickerOption } from '../ui/Picker';

export const catalogueOf = (studio: Studio): Catalogue => ({
  packages: studio.all('packages'),
  itemOf: (id) => studio.get('catalog', id),
});

export const orderRecords = (studio: Studio, order: Order): OrderRecords => ({
  user: studio.user,
  order,
  documents: studio.list('documents', 'orderId', order.id),
  catalogue: catalogueOf(studio),
  newId,
});

export const orderOption = ({ id, title, date }: Order): PickerOption => ({
  value: id,
  label: title,
  detail: formatDay(date),
});

export function billingOf(studio: Studio, order: Order): OrderBilling {
  const documents = studio.list('documents', 'orderId', order.id);
  const rows = documents.flatMap(({ id }) =>
    studio.list('payments', 'documentId', id),
  );
  return orderBilling(order, documents, rows, studio.user);
}
