import { derivedId } from '@pbm/shared/helpers/derivedId';
import type {
  BankChoices,
  BankStatement,
  MoneyInQuestion,
} from '@pbm/shared/model/imports/BankStatement';
import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { useStore } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { bankFileAtom } from '@/atoms/bankFile';
import { useFormAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { clearPickedFiles } from '@/platform/pickedFile';
import { storage } from '@/platform/storage';
import { sendFile, type FileAnswer } from '../imports/sendFile';

export type Reading = FileAnswer<BankStatement<string>, MoneyInQuestion> & {
  file: DocumentPickerAsset;
  choices: BankChoices;
};

interface Statement {
  reading: Reading | 'under way' | null;
  chooseFile: () => void;
  choose: (choices: BankChoices) => void;
}

/** A bank's files are known by their columns. */
const layoutKey = ({ columns }: Partial<MoneyInQuestion>): string =>
  `bank-layout/${derivedId(Object.keys(columns ?? {}))}`;

/** Takes a bank's file from the picker, through any question, to its rows. */
export function useStatement(): Statement {
  const session = useSession();
  const store = useStore();
  const attempt = useFormAttempt();
  const [reading, setReading] = useState<Statement['reading']>(null);

  async function read(
    file: DocumentPickerAsset,
    choices: BankChoices,
  ): Promise<Reading> {
    const answer = await sendFile<BankStatement<string>, MoneyInQuestion>(
      session,
      {
        path: '/bank-statements',
        file,
        fields: choices,
      },
    );
    const [moneyIn] =
      answer.asked?.options && !('moneyIn' in choices)
        ? await storage.read([layoutKey(answer.asked)])
        : [];
    return moneyIn
      ? read(file, { ...choices, moneyIn })
      : { ...answer, file, choices };
  }

  const start = (file: DocumentPickerAsset, choices: BankChoices): void =>
    attempt(() => {
      setReading('under way');
      return read(file, choices).then(setReading, (error: unknown) => {
        setReading(null);
        throw error;
      });
    });

  const takeHandedFile = useEffectEvent(() => {
    const file = store.get(bankFileAtom);
    store.set(bankFileAtom, null);
    if (file) start(file, {});
    return file !== null;
  });
  // Import, which is still open beneath, needs a file that it handed over, and clears it itself.
  useEffect(() => (takeHandedFile() ? undefined : clearPickedFiles), []);

  return {
    reading,
    chooseFile: () =>
      attempt(async () => {
        const file = (await getDocumentAsync()).assets?.[0];
        if (file) start(file, {});
      }),
    choose: (changed) =>
      attempt(async () => {
        if (!reading || reading === 'under way') return;
        if (reading.asked && changed.moneyIn)
          await storage.write(layoutKey(reading.asked), changed.moneyIn);
        start(reading.file, { ...reading.choices, ...changed });
      }),
  };
}
