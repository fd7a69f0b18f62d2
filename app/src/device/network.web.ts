// Not NetInfo: in Chromium it listens to `navigator.connection` alone, and misses these two events.
export function watchNetwork(listener: (isConnected: boolean) => void): () => void {
  const tell = () => listener(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, tell));
  tell();
  return () => events.forEach((event) => window.removeEventListener(event, tell));
}
