import { throwIfCanceled } from '@/utils/errors';

/**
 * Lets touches and renders run, then throws if the user canceled. Range reads are synchronous on
 * Android and React Native's `setImmediate` is a microtask, so neither returns to the event loop.
 */
export async function yieldToEventLoop(signal: AbortSignal | undefined): Promise<void> {
  // A timer would not fire while the app is in the background.
  await new Promise((resolve) => requestIdleCallback(resolve));
  throwIfCanceled(signal);
}
