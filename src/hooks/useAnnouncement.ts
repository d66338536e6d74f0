import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queues `message` for VoiceOver on mount and on each change. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
