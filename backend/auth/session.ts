export {
  hashToken,
  randomToken,
  openSignIn as openSession,
  endSignIn as endSession,
} from './signIns';
