import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough for a screen reader to echo a keystroke, and to skip intermediate results. */
const DEBOUNCE_MS = 600;

/** Announces text on VoiceOver and TalkBack when it changes. A null text announces nothing. */
export function useAnnouncement(
  text: string | null,
  { announcesInitialText = false }: { announcesInitialText?: boolean } = {},
): void {
  const previousText = useRef(announcesInitialText ? null : text);

  useEffect(() => {
    const hasChanged = text !== previousText.current;
    previousText.current = text;
    if (text === null || !hasChanged) return undefined;

    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
