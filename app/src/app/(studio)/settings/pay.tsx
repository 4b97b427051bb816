export { HowToPayScreen as default } from '@/components/settings/HowToPayScreen';
