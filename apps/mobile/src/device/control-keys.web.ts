import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const arrowOffsets: Record<string, number> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

/** Does not select, because selecting opens or closes a sheet in many of the groups. */
function moveRadioFocus(radio: HTMLElement, offset: number): void {
  const group = radio.closest('[role=radiogroup]');
  if (!group) return;
  const radios = [...group.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])')];
  radios.at((radios.indexOf(radio) + offset) % radios.length)?.focus();
}

/** Adds the keys that Pressable lacks: Space for roles other than button, and a radio's arrows. */
export function createKeyHandler(role: Role, onPress?: () => void) {
  return (event: KeyboardEvent<HTMLElement>) => {
    // With Alt or Meta, an arrow is the browser's Back or Forward shortcut.
    if (event.altKey || event.metaKey) return;
    const offset = arrowOffsets[event.key];
    if (role === 'radio' && offset) {
      event.preventDefault();
      moveRadioFocus(event.currentTarget, offset);
    } else if (role !== 'button' && event.key === ' ') {
      event.preventDefault();
      if (!event.repeat) onPress?.();
    }
  };
}
