import { MIB } from '../limits';
import { MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT } from '../sendLimits';

export const SEND_MESSAGES = {
  sendSelectionEmpty: 'There are no files here to send.',
  pdfTooManyPages: `A PDF can have at most ${MAX_PDF_PAGE_COUNT} pages. Send a ZIP, or select fewer photos.`,
  pdfTooLarge: `A PDF can be at most ${MAX_PDF_BYTES / MIB} MiB. Turn off Original quality, or select fewer photos.`,
  metadataNotRemovable:
    'The location cannot be removed from this type of image. Turn on Keep photo metadata to send it as it is.',
  nameReservedOnWindows: 'Windows cannot open a file with this name. Choose another.',
};
