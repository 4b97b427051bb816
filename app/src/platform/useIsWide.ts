/** Whether there is room for the desk's layout. The native navigator shows one screen at a time. */
export const useIsWide = (): boolean => false;
