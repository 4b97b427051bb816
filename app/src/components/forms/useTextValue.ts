import { useController, type UseControllerReturn } from 'react-hook-form';

/** Binds a field of the surrounding form. Every field holds text until the schema reads it. */
export const useTextValue = (
  name: string,
): UseControllerReturn<Record<string, string>> =>
  useController<Record<string, string>>({ name });
