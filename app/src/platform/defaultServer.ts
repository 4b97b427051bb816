export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** Whether the app itself came from that server, so that nobody need be asked for its address. */
export const IS_SERVED: boolean = false;
