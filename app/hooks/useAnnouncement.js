import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Passes each new `text` to a phone's screen reader. A browser needs an `alert` or `status` role. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
