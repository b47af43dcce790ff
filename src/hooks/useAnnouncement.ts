import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has VoiceOver or TalkBack say `text` when it appears or changes. `role="alert"` does so only in a browser. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
