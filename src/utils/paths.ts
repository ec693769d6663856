export function joinPath(...segments: string[]): string {
  return segments.join('/');
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** True when `path` is `directoryPath` or lies below it. */
export function isPathWithin(path: string, directoryPath: string): boolean {
  return path === directoryPath || path.startsWith(`${directoryPath}/`);
}

/** Returns the names that lead from `directoryPath` down to `path`, which lies within it. */
export function getRelativeSegments(path: string, directoryPath: string): string[] {
  return path.slice(directoryPath.length).split('/').filter(Boolean);
}
