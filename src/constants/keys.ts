/** OpenKeychain's key dialog crashes on a user ID that has no email address. */
export const DEMO_USER_ID = 'Sealfolio demo <demo@sealfolio.invalid>';
