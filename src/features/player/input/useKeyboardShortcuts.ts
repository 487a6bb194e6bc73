import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { SHORTCUTS, type ShortcutHandlers } from './shortcuts';

export const HAS_KEYBOARD_SHORTCUTS = Platform.OS === 'web';

export function useKeyboardShortcuts(handlers: ShortcutHandlers) {
  const handleKey = useEffectEvent((event: KeyboardEvent) => {
    const shortcut = SHORTCUTS.find(({ keys }) =>
      keys.some((key) => key === event.key.toLowerCase()),
    );
    if (!shortcut || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector('[aria-modal="true"]')) return;
    // Otherwise Space would also press the focused button, which may be Skip.
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keydown' && !event.repeat) handlers[shortcut.action]();
  });

  useEffect(() => {
    if (!HAS_KEYBOARD_SHORTCUTS) return;
    const abortController = new AbortController();
    for (const eventType of ['keydown', 'keyup'] as const) {
      window.addEventListener(eventType, (event) => handleKey(event), {
        capture: true,
        signal: abortController.signal,
      });
    }
    return () => abortController.abort();
  }, []);
}
