export const CAPTURE_MESSAGES = {};
