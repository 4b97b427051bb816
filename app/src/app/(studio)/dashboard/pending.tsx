export { PendingScreen as default } from '@/components/dashboard/PendingScreen';
