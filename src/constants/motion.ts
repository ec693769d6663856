/** Reanimated skips these animations by default when the system requests reduced motion. */
export const DURATIONS_MS = { fast: 150, standard: 250, loop: 900 } as const;

export const TOAST_DURATIONS_MS = { status: 2500, important: 6000 } as const;
