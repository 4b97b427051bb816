export { ProfitScreen as default } from '@/components/dashboard/CashScreens';
