import { useRouter } from 'expo-router';

/** Goes back, or to the dashboard when the screen was opened by its address. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
