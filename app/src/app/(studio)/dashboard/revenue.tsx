export { RevenueScreen as default } from '@/components/dashboard/CashScreens';
