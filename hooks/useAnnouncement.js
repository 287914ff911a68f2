import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to a screen reader when it appears. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
