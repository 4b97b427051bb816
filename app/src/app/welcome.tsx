export { WelcomeScreen as default } from '@/components/signIn/WelcomeScreen';
