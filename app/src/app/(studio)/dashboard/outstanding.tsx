export { OutstandingScreen as default } from '@/components/dashboard/OutstandingScreen';
