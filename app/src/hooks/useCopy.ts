import { setStringAsync } from 'expo-clipboard';
import { useAttempt } from './useAttempt';
import { useToast } from './useToast';

/** Puts text on the clipboard and says so, as in "Link copied". */
export function useCopy(): (what: string, text: string) => void {
  const attempt = useAttempt();
  const toast = useToast();
  return (what, text) =>
    attempt(async () => {
      if (!(await setStringAsync(text)))
        throw new Error(
          `Select the ${what.toLowerCase()} and copy it by hand.`,
        );
      toast({ message: `${what} copied` });
    });
}
