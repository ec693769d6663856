/**
 * A bare email address: OpenKeychain's key dialog crashes on a user ID without one, and the key
 * that it generates has only the address as its user ID.
 */
export const DEMO_USER_ID = 'demo@sealfolio.invalid';
