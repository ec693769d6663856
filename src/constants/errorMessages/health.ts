export const HEALTH_MESSAGES = {
  hashMismatch: 'It still opens, but it was changed outside Sealfolio.',
  signatureMismatch: 'Its content does not match its signature.',
  locationInaccessible: 'Sealfolio is no longer allowed to read the location of this file.',
  backupCopyIdentical: 'The copy in your backup has the same fault.',
  rotationDeclined: 'You skipped it, to keep a signature or someone’s access.',
};
