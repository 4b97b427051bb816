import type { Write } from '@pbm/shared/model/requests/write';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { refusedRecord } from '@/sync/queue/correction';
import { PackageScreen } from '../catalog/PackageScreen';
import { CustomerFormScreen } from '../customers/CustomerFormScreen';
import { DocumentFormScreen } from '../documents/DocumentFormScreen';
import { OrderFormScreen } from '../orders/OrderFormScreen';
import { MissingRecord } from '../ui/MissingRecord';
import { Correcting } from './Correcting';

/** The forms that fill a screen. Each finds its record by the `id` in the address. */
export const FORM_SCREENS: Partial<Record<Write['resource'], ComponentType>> = {
  customers: CustomerFormScreen,
  orders: OrderFormScreen,
  documents: DocumentFormScreen,
  packages: PackageScreen,
};

/** A refused save in its own form. */
export function CorrectionScreen(): ReactNode {
  const { save = '' } = useLocalSearchParams<{ save?: string }>();
  const { sync } = useSession();
  const [{ Form, record }] = useState(() => {
    const notSaved = sync.status().notSaved.find(({ key }) => key === save);
    return {
      Form: notSaved?.atFault && FORM_SCREENS[notSaved.atFault.resource],
      record: notSaved && refusedRecord(sync.studio(), notSaved),
    };
  });
  if (!Form || !record) return <MissingRecord noun="change" />;
  return (
    <Correcting saveKey={save} record={record}>
      <Form />
    </Correcting>
  );
}
