export { BankScreen as default } from '@/components/bank/BankScreen';
