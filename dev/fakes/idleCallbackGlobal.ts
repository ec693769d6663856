// Captured, so that it keeps running when a test stops the timers.
const scheduleTimer = setTimeout;

// React Native has `requestIdleCallback`. Node.js and Safari do not.
globalThis.requestIdleCallback ??= (callback) =>
  Number(scheduleTimer(() => callback({ didTimeout: false, timeRemaining: () => 0 })));

export {};
