export { OrderFormScreen as default } from '@/components/orders/OrderFormScreen';
