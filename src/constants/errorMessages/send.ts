export const SEND_MESSAGES = {};
