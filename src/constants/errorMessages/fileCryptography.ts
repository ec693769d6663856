export const FILE_CRYPTOGRAPHY_MESSAGES = {
  fileAlreadyEncrypted: 'This file is already encrypted.',
  fileHasOtherContent:
    'This file has more in it than its encrypted message. Changing it would lose that.',
  fileNotEncrypted: 'This file is not encrypted.',
  signedFileMissing: 'The file that this signature belongs to is not in this folder.',
  signatureNameUnusable: 'No signature can be saved under this name. Rename the file first.',
};
