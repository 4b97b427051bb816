export { CustomerFormScreen as default } from '@/components/customers/CustomerFormScreen';
