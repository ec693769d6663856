import { AppError } from '@/utils/errors';

// android.net.Uri writes `file:///a`; java.net.URI writes `file:/a`.
const FILE_URI_PREFIX = /^file:(\/\/)?(?=\/)/;

/** Encodes every reserved character, since java.net.URI throws on a raw `[`, `]` or space. */
export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns the absolute path of a `file:` URI, without a trailing slash. */
export function convertUriToPath(uri: string): string {
  if (!FILE_URI_PREFIX.test(uri)) {
    throw new AppError('storageFailed', `uri must have the scheme file (uri=${uri})`);
  }
  return decodeURIComponent(uri.replace(FILE_URI_PREFIX, '')).replace(/(.)\/$/, '$1');
}
