import { createContext, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DISCARD_QUESTION, useConfirm } from '@/hooks/useConfirm';
import { useSheet } from '@/hooks/useSheet';
import { useTheme } from '@/hooks/useTheme';
import { SheetFrame } from '@/platform/SheetFrame';
import { useBackGuard } from '@/platform/useBackGuard';
import { RADIUS, SPACE } from '@/theme/tokens';
import { ClosableHeading } from './ClosableHeading';
import { Column, layout } from './layout';

export const InSheetContext = createContext(false);

interface Props {
  title: string;
  /** Typed text would be lost, so closing asks first. */
  dirty?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. Show one with `useSheet().open`. */
export function Sheet({ title, dirty, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { close } = useSheet();
  const confirm = useConfirm();

  function requestClose(): void {
    if (!dirty) close();
    else void confirm(DISCARD_QUESTION).then((discard) => discard && close());
  }

  useBackGuard({ active: true, onBack: requestClose, dirty });

  return (
    <SheetFrame
      title={title}
      scrim={colors.scrim}
      topInset={top + SPACE.md}
      onDraggedAway={dirty ? undefined : close}
      onRequestClose={requestClose}
      style={{
        backgroundColor: colors.ground,
        borderColor: colors.hairline,
        borderTopWidth: 1,
        borderTopLeftRadius: RADIUS.panel,
        borderTopRightRadius: RADIUS.panel,
      }}
    >
      <Column
        padded
        style={[
          layout.content,
          { paddingTop: SPACE.sm, paddingBottom: bottom + SPACE.md },
        ]}
      >
        <ClosableHeading title={title} onClose={requestClose} />
        <InSheetContext value>{children}</InSheetContext>
      </Column>
    </SheetFrame>
  );
}
