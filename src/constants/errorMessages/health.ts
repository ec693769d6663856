export const HEALTH_MESSAGES = {};
