export { BookingsScreen as default } from '@/components/dashboard/BookingsScreen';
