// Lets a subscription that is still starting be stopped at once.
export function stopperOf(starting: Promise<{ remove(): void }>): () => void {
  // One that failed to start has nothing to stop.
  const started = starting.catch(() => undefined);
  return () => void started.then((subscription) => subscription?.remove());
}
