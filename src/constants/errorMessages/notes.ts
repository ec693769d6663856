export const NOTE_MESSAGES = {};
