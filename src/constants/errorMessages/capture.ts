import { MIN_FREE_BYTES } from '../limits';

export const CAPTURE_MESSAGES = {
  lowStorage: `Less than ${MIN_FREE_BYTES / 1_000_000} MB of storage is free. Free some space to take photos.`,
  cameraTimeout: 'The camera did not respond.',
  frameLost: 'Sealfolio was stopped before encryption finished.',
};
