import type { DocumentKind } from '@pbm/shared/model/records/kinds';
import type { Logo } from '@pbm/shared/rules/logoOf';
import { renderPapers } from '@pbm/shared/views/papers/renderPapers';
import { samplePaper } from '@pbm/shared/views/papers/samplePaper';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { paperContext } from '@/hooks/usePapers';
import { useStudio } from '@/hooks/useStudio';
import { useTheme } from '@/hooks/useTheme';
import { PaperView } from '@/platform/PaperView';
import { View } from '@/platform/primitives';
import { Column } from '../ui/layout';
import { optionsOf, Segments } from '../ui/Segments';

const KINDS = optionsOf<DocumentKind>({
  invoice: 'Sample invoice',
  quotation: 'Sample quotation',
});
const A4 = { width: 794, height: 1123 };

/** A paper as the form around it would print. A field that `schema` refuses shows as it was saved. */
export function SamplePaper({ schema }: { schema: z.ZodObject }): ReactNode {
  const saved = paperContext(useStudio());
  const { logo = saved.logo, ...typed } = useDeferredValue(useWatch()) as {
    logo?: Logo | null;
  };
  const [kind, setKind] = useState<DocumentKind>('invoice');
  const { colors } = useTheme();

  const anyField = schema.partial();
  const user = Object.entries(typed).reduce(
    (sofar, [name, value]) => ({
      ...sofar,
      ...anyField.safeParse({ [name]: value }).data,
    }),
    saved.user,
  );
  const context = { ...saved, user, logo: logo ?? undefined };
  const { html } = renderPapers(context, [samplePaper(context, kind)]);
  return (
    <Column gap="sm">
      <Segments
        label="Sample"
        options={KINDS}
        value={kind}
        onChange={setKind}
      />
      <View style={{ borderWidth: 1, borderColor: colors.hairline }}>
        <PaperView label={`Sample ${kind}`} html={html} page={A4} />
      </View>
    </Column>
  );
}
