import { use } from 'react';
import { createPortal } from 'react-dom';
import { HeaderSlotContext } from '../shell/web/HeaderFrame';
import { layout } from './layout';
import type * as Native from './ScreenHeader';
import { ThemedText } from './ThemedText';

// Setting the navigator's options would draw the navigator a second time.
export const ScreenHeader: typeof Native.ScreenHeader = ({
  title,
  children,
}) => {
  const slot = use(HeaderSlotContext);
  if (!slot) return null;
  return createPortal(
    <>
      {!slot.hasTitle && title !== '' && (
        <ThemedText
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={layout.fill}
        >
          {title}
        </ThemedText>
      )}
      {children}
    </>,
    slot.element,
  );
};
