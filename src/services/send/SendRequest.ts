import type { SelectedFile } from '../files/expandSelection';
import type { CryptoDependencies, Services } from '../Services';

/** `single` sends the content of one file as itself. */
export type SendFormat = 'single' | 'pdf' | 'zip';

/** `location` stores the result in `directoryId`. */
export type SendDestination = 'shareSheet' | 'systemPicker' | 'location';

export interface SendContent {
  format: SendFormat;
  /** For a PDF, in page order. */
  files: SelectedFile[];
  /** Applies to a PDF only. The other formats are never downscaled. */
  isOriginalQuality: boolean;
  /** Does not apply to a PDF, which never has metadata. */
  keepMetadata: boolean;
}

export interface SendRequest extends SendContent {
  /** The name of the result without its extensions. */
  stem: string;
  /** The recipients besides the owner. */
  recipientKeyIds: string[];
  sign: boolean;
  destination: SendDestination;
  directoryId: string;
}

export type SendDependencies = CryptoDependencies &
  Pick<Services, 'documentStore' | 'imageProcessor' | 'shareSheet' | 'systemPicker'>;
