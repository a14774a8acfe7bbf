import { useEffect, useEffectEvent } from 'react';

const IGNORED_TARGETS = 'input:not([type="checkbox"]), textarea, [role="presentation"]';

/**
 * Runs `handlers[event.code]` on a key press outside text fields, dialogs and menus. The code names
 * the physical key, so the shortcuts also work while the keyboard is set to Hangul.
 */
export function useShortcuts(handlers: Record<string, () => void>): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    // A held key must not decide a run of readings that nobody looked at.
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.target instanceof Element && event.target.closest(IGNORED_TARGETS)) return;
    handlers[event.code]?.();
  });

  useEffect(() => {
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);
}
