import { DEFAULT_LOCATION, LOCATION_NAMES } from '@/constants/locations';
import { markDirectoryRestored, type CoveredDirectory } from '@/database/backup/coverage';
import { getBaseName, getParentPath } from '@/utils/paths';

import { ensureDirectoryPath } from '../directories/createDirectory';
import type { StorageDependencies } from '../Services';
import { findPathLocation, type Manifest } from './manifestFormat';

/** Creates the directories of a manifest on demand, and merges them with those of the same name. */
export class DirectoryRestorer {
  private readonly idsByPath = new Map<string, string>();
  private readonly entriesByPath;
  private readonly existingIds;

  constructor(
    private readonly dependencies: StorageDependencies,
    private readonly manifest: Manifest,
    private readonly existingDirectories: CoveredDirectory[],
    /** Gives existing directories the date and the favorite mark from the manifest too. */
    private readonly updatesExisting: boolean,
  ) {
    this.entriesByPath = new Map(manifest.directories.map((entry) => [entry.path, entry]));
    this.existingIds = new Set(existingDirectories.map(({ id }) => id));
  }

  /** Returns the ID of the directory for the manifest path `path`. */
  async ensureDirectory(path: string): Promise<string> {
    const id = this.idsByPath.get(path) ?? (await this.createDirectory(path));
    this.idsByPath.set(path, id);
    return id;
  }

  /**
   * Lists the empty directories that no earlier restore created, and the existing ones to update. Any
   * other is created with its first missing file, so one that the user has moved does not come back.
   */
  listPendingPaths(): string[] {
    const { directories, files } = this.manifest;
    const excludedPaths = new Set([
      ...[...directories, ...files].map(({ path }) => getParentPath(path)),
      ...this.existingDirectories.map(({ restoredPath }) => restoredPath),
    ]);
    if (this.updatesExisting) {
      this.existingDirectories.forEach(({ manifestPath }) => excludedPaths.delete(manifestPath));
    }
    return directories.map(({ path }) => path).filter((path) => !excludedPaths.has(path));
  }

  private async createDirectory(path: string): Promise<string> {
    const { dependencies } = this;
    if (!path.includes('/')) return this.ensureRoot(path);

    const parentId = await this.ensureDirectory(getParentPath(path));
    const { id } = await ensureDirectoryPath(dependencies, parentId, [getBaseName(path)]);
    const entry = this.entriesByPath.get(path);
    if (entry && (this.updatesExisting || !this.existingIds.has(id))) {
      await markDirectoryRestored(dependencies.database, id, entry);
    }
    return id;
  }

  /** A location that this device does not offer becomes a directory in the default one. */
  private async ensureRoot(path: string): Promise<string> {
    const location = findPathLocation(path) ?? DEFAULT_LOCATION;
    if (this.existingIds.has(location)) return location;
    const names = [LOCATION_NAMES[location]];
    return (await ensureDirectoryPath(this.dependencies, DEFAULT_LOCATION, names)).id;
  }
}
