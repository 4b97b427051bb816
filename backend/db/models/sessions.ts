export { signIns as sessions } from './signIns';
