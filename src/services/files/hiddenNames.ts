/** Hidden files and directories, the trash among them, are not indexed by a directory scan. */
export function isHiddenName(name: string): boolean {
  return name.startsWith('.');
}
