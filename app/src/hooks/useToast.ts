import { useSetAtom } from 'jotai';
import { toastAtom, type Toast } from '@/atoms/overlays';

export const useToast = (): ((toast: Toast) => void) => useSetAtom(toastAtom);
