import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What the list of signed-in devices calls this one. */
export const deviceName = (): string =>
  Constants.deviceName ?? (Platform.OS === 'ios' ? 'iPhone' : 'Android phone');
