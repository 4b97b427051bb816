import type * as Native from './haptics';

export const confirmByTouch: typeof Native.confirmByTouch = () => undefined;
