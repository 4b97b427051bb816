import type {
  FileKind,
  FileLayout,
} from '@pbm/shared/model/imports/ImportReport';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { bankFileAtom } from '@/atoms/bankFile';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { KIND_LABELS } from './importWords';

interface Props {
  file: DocumentPickerAsset;
  looksLike: FileLayout['looksLike'];
  onChoose: (kind: FileKind) => void;
}

const KINDS: [FileKind | 'bank', IconName, string][] = [
  ['customers', 'people-outline', 'Names and contact details'],
  ['bookings', 'camera-outline', 'A row for each job, with its day and price'],
  [
    'invoices',
    'document-text-outline',
    'What you billed, and what is paid of it',
  ],
  ['payments', 'cash-outline', 'Money from customers, and nothing else'],
  ['balances', 'wallet-outline', 'One figure for each customer'],
  ['bank', 'business-outline', 'Money in and out, to match with invoices'],
];

export function KindQuestion({ file, looksLike, onChoose }: Props): ReactNode {
  const handOver = useSetAtom(bankFileAtom);
  function choose(kind: FileKind | 'bank'): void {
    if (kind !== 'bank') return onChoose(kind);
    handOver(file);
    router.push('/bank');
  }
  return (
    <Section title="What does this file list?">
      {[...KINDS]
        .sort(([a], [b]) => Number(b === looksLike) - Number(a === looksLike))
        .map(([kind, icon, hint]) => (
          <ListRow
            key={kind}
            icon={icon}
            title={KIND_LABELS[kind]}
            subtitle={hint}
            badges={[
              kind === looksLike && {
                label: 'It looks like this',
                tone: 'brand',
              },
            ]}
            onPress={() => choose(kind)}
          />
        ))}
    </Section>
  );
}
