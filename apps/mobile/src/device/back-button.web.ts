/**
 * Replaces the action of the browser's Back button with `onBack`, where the browser has the Navigation
 * API. A page may cancel only one Back for each user activation, so a second in a row is not replaced.
 */
export function interceptBackButton(onBack: () => void): () => void {
  if (!('navigation' in window)) return () => {};
  const { navigation } = window;

  function handleNavigation(event: NavigateEvent) {
    const isBack =
      event.navigationType === 'traverse' &&
      event.destination.index + 1 === navigation.currentEntry?.index;
    // The router also traverses the history, when it closes a screen.
    if (!isBack || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }

  navigation.addEventListener('navigate', handleNavigation);
  return () => navigation.removeEventListener('navigate', handleNavigation);
}
