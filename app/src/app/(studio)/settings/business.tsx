export { BusinessScreen as default } from '@/components/settings/BusinessScreen';
