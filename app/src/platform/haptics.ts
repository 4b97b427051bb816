import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function confirmByTouch(): void {
  // A phone without a haptic motor loses nothing.
  void Promise.allSettled([impactAsync(ImpactFeedbackStyle.Light)]);
}
