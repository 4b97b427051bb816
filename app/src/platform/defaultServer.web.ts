export const DEFAULT_SERVER: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

export const IS_SERVED: boolean = true;
