// Only a phone's sheets use gestures, so the browser is spared that library and Reanimated.
export { View as GestureRoot } from 'react-native';
