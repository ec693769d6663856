export const TRANSFER_MESSAGES = {};
