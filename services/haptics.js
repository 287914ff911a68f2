import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic() {
  impactAsync(ImpactFeedbackStyle.Light);
}
