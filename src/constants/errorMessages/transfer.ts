export const TRANSFER_MESSAGES = {
  exportIncomplete:
    'The copy did not finish and could not be removed. Check the drive, delete the copy there and try again.',
  importNotOpenPgp:
    'This is not an OpenPGP file. Its download may have failed, or an editor changed it.',
  fileHasSeveralBlocks:
    'This file holds several OpenPGP messages or keys. Save each one as its own file.',
  importSecretKey: 'This is a secret key, which Sealfolio never stores. Import it in OpenKeychain.',
  importSignatureInvalid: 'The signature of this file does not match. It may have been changed.',
  importTargetFailed: 'This belongs to a file that could not be copied in.',
  noteFollowsTarget: 'This note moves only with the file or folder that it is attached to.',
  selectionChanged: 'The list changed after Select all, so nothing was done. Select again.',
};
