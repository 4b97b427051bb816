export { CustomerScreen as default } from '@/components/customers/CustomerScreen';
