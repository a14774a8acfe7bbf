export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const reportState = () => onChange(navigator.onLine);
  const subscription = new AbortController();
  window.addEventListener('online', reportState, { signal: subscription.signal });
  window.addEventListener('offline', reportState, { signal: subscription.signal });
  reportState();
  return () => subscription.abort();
}
