import { ERRORS } from '@pbm/shared/helpers/errors/registry';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { useRef, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { useAttempt } from '@/hooks/useAttempt';
import { FieldFrame } from '../forms/FieldFrame';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';
import { formatSize } from './describeAlbum';

const SIZE_LIMIT = formatSize(LIMITS.pdfBytes);

export const pickedPdf = z
  .custom<DocumentPickerAsset | null>()
  .pipe(z.custom<DocumentPickerAsset>(Boolean, 'Choose the album’s PDF.'))
  .refine(
    ({ size = 0 }) => size <= LIMITS.pdfBytes,
    ERRORS.too_large.words.replace('{}', SIZE_LIMIT),
  );

export interface AlbumValues {
  pdf: DocumentPickerAsset | null;
  title: string;
}

interface Props {
  disabled: boolean;
  /** A title that may have come from an earlier file's name. */
  offeredTitle: string;
}

/** Picks the form's `pdf`. The title follows the file's name until one is typed. */
export function PdfField({ disabled, offeredTitle }: Props): ReactNode {
  const offered = useRef(offeredTitle);
  const { getValues, setValue, trigger } = useFormContext<AlbumValues>();
  const {
    field: { value: pdf, onChange },
    fieldState,
  } = useController<AlbumValues, 'pdf'>({ name: 'pdf' });
  const attempt = useAttempt();

  async function choose(): Promise<void> {
    const { assets } = await getDocumentAsync({ type: 'application/pdf' });
    const picked = assets?.[0];
    if (!picked) return;
    onChange(picked);
    const title = getValues('title');
    if (title.trim() === '' || title === offered.current) {
      offered.current = picked.name.replace(/\.pdf$/i, '');
      setValue('title', offered.current, { shouldValidate: true });
    }
    await trigger('pdf');
  }

  return (
    <FieldFrame
      label="Album PDF"
      hint={`Up to ${SIZE_LIMIT}. Your client sees screen-size pages, never the file.`}
      error={fieldState.error?.message}
    >
      {pdf && (
        <ThemedText>
          {joinDetails(pdf.name, pdf.size ? formatSize(pdf.size) : '')}
        </ThemedText>
      )}
      <Button
        label={pdf ? 'Choose another PDF' : 'Choose PDF'}
        icon="document-outline"
        kind="secondary"
        disabled={disabled}
        onPress={() => attempt(choose)}
      />
    </FieldFrame>
  );
}
