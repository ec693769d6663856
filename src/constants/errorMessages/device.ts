export const DEVICE_MESSAGES = {
  cameraFailed: 'The camera did not take the photo.',
  imageUnreadable: 'This image could not be read.',
  noViewerApp: 'No app on this phone can open this kind of file.',
  pdfPasswordRequired: 'This PDF has a password.',
  pdfUnreadable: 'This PDF could not be read.',
};
