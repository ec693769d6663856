import type { ImageFormat } from '@/types/imaging';
import { splitContentName } from '@/utils/contentTypes';
import { AppError } from '@/utils/errors';
import { formatTimestampStem, getEncryptedFileName } from '@/utils/fileNames';
import { assertValidName } from '@/utils/nameRules';

import type { SendContent, SendRequest } from './SendRequest';

// Windows treats these as devices, whatever extension follows.
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

/** Photos in these formats lose their metadata by conversion. */
const CONVERTED_EXTENSIONS = new Map([
  ['.avif', '.jpg'],
  ['.bmp', '.png'],
  ['.gif', '.png'],
  ['.heic', '.jpg'],
  ['.heif', '.jpg'],
  ['.webp', '.jpg'],
]);

type NamedContent = SendContent & Pick<SendRequest, 'stem'>;

/** Mail servers can read the name, so the default tells only the date, which they know anyway. */
export function getDefaultStem(date: Date): string {
  const [day] = formatTimestampStem(date).split(' ');
  return `Document ${day}`;
}

export function assertValidOutputStem(stem: string): void {
  assertValidName(stem);
  if (WINDOWS_DEVICE_NAME.test(stem)) {
    throw new AppError('nameReservedOnWindows', `stem is a Windows device name (stem=${stem})`);
  }
}

export function escapeDeviceName(name: string): string {
  return WINDOWS_DEVICE_NAME.test(name) ? `_${name}` : name;
}

/** Returns the extension of the plaintext that a recipient gets for the file `storedName`. */
export function getOutgoingExtension(
  storedName: string,
  { keepMetadata }: Pick<SendContent, 'keepMetadata'>,
): string {
  const { extension } = splitContentName(storedName);
  if (keepMetadata) return extension;
  return CONVERTED_EXTENSIONS.get(extension.toLowerCase()) ?? extension;
}

export function getReencodingFormat(storedName: string): ImageFormat {
  const extension = getOutgoingExtension(storedName, { keepMetadata: false });
  return extension.toLowerCase() === '.png' ? 'png' : 'jpeg';
}

export function getOutputName(content: NamedContent): string {
  const { format, files, stem } = content;
  const [firstFile] = files;
  const extension =
    format === 'single' && firstFile ? getOutgoingExtension(firstFile.name, content) : `.${format}`;
  return getEncryptedFileName(stem + extension, false);
}
