export { ExpensesScreen as default } from '@/components/dashboard/CashScreens';
