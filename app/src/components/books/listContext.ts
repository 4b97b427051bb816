import { deletedDrafts } from '@pbm/shared/views/books/deletedDrafts';
import type { ListContext } from '@pbm/shared/views/books/bookLists';
import type { Studio } from '@/sync/Studio';

export const listContext = (studio: Studio): ListContext => ({
  user: studio.user,
  documents: studio.all('documents'),
  deletedDrafts: deletedDrafts(studio.all('activity')),
  customerName: (id) => studio.get('customers', id)?.name,
  orderTitle: (id) => studio.get('orders', id)?.title,
});
