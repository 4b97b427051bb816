export { OrderScreen as default } from '@/components/orders/OrderScreen';
