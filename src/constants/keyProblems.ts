/** Text that users see for each `KeyUsability` but `usable`: the cause, then the next step. */
export const RECIPIENT_KEY_PROBLEMS = {
  missing: 'This key is no longer in OpenKeychain. Import it again.',
  expired: 'This key has expired. Ask for a new one.',
  revoked: 'This key was revoked. Ask for a new one.',
  unusable: 'This key cannot encrypt. Ask for another one.',
};

export const OWNER_KEY_PROBLEMS = {
  missing: 'This key is no longer in OpenKeychain. Restore it there, or choose another key.',
  expired: 'This key has expired. Extend it in OpenKeychain, or choose another key.',
  revoked: 'This key was revoked. Choose another key.',
  unusable: 'This key cannot encrypt. Choose a key that can both sign and encrypt.',
  secretMissing:
    'This key could not open your photos, because part of it is missing. Import the whole secret key in OpenKeychain, or choose another key.',
};
