import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';

/** Launches the real routes. `renderRouter` would fake the timers, and the backend answers in real time. */
export function openApp(location = '/') {
  const routes = getMockContext(join(__dirname, '../../src/app'));
  return render(<ExpoRoot context={routes} location={location} />);
}
