import {
  BACKUP_DIRECTORY_NAME,
  MANIFESTS_DIRECTORY_NAME,
  OBJECTS_DIRECTORY_NAME,
} from '@/constants/backup';
import type { BackupDestination } from '@/types/backup';
import type { DocumentStore, ExternalItem } from '@/types/documents';
import { AppError, hasErrorCode, ignoreFailure } from '@/utils/errors';
import { getBaseName, getParentPath, joinPath } from '@/utils/paths';
import { foldCase } from '@/utils/text';

/** The items of one directory by case-folded name. */
type Listing = Map<string, ExternalItem>;

export const ACCESS_ERROR_CODES = {
  available: null,
  missing: 'backupDriveMissing',
  revoked: 'backupAccessRevoked',
} as const;

export function getObjectPath(objectSha256: string): string {
  return joinPath(OBJECTS_DIRECTORY_NAME, objectSha256.slice(0, 2), objectSha256);
}

/**
 * The files of a backup, by path relative to its root. Provider calls are slow, so an instance
 * lists each directory at most once and must not outlive the operation that opened it.
 */
export class BackupRepository {
  private readonly listingsByUri = new Map<string, Listing>();
  private rootNames = [BACKUP_DIRECTORY_NAME];

  /** `destination` is the root of a backup or its parent. Opening writes nothing. */
  static async openRepository(
    documentStore: DocumentStore,
    destination: BackupDestination,
  ): Promise<BackupRepository> {
    const repository = new BackupRepository(documentStore, destination);
    await repository.assertAvailable();
    const listing = await repository.getListing(destination.uri);
    const hasRootLayout =
      listing.has(MANIFESTS_DIRECTORY_NAME) && listing.has(OBJECTS_DIRECTORY_NAME);
    if (hasRootLayout || destination.name === BACKUP_DIRECTORY_NAME) repository.rootNames = [];
    return repository;
  }

  private constructor(
    private readonly documentStore: DocumentStore,
    readonly destination: BackupDestination,
  ) {}

  async listFiles(directoryPath: string): Promise<ExternalItem[]> {
    const listing = await this.findListing(directoryPath);
    return [...(listing?.values() ?? [])].filter(({ isDirectory }) => !isDirectory);
  }

  async findFile(path: string): Promise<ExternalItem | null> {
    const listing = await this.findListing(getParentPath(path));
    const item = listing?.get(foldCase(getBaseName(path)));
    return item && !item.isDirectory ? item : null;
  }

  computeSha256({ uri }: ExternalItem): Promise<string> {
    return this.callProvider(() => this.documentStore.computeSha256(uri));
  }

  copyToPath({ uri }: ExternalItem, targetPath: string): Promise<void> {
    return this.callProvider(() => this.documentStore.copyToPath(uri, targetPath));
  }

  /** Copies `sourcePath` to `path`, which appears only after the copy was read back as `sha256`. */
  async writeFile(path: string, sourcePath: string, sha256: string): Promise<void> {
    try {
      await this.callProvider(async () => {
        const directoryUri = await this.ensureDirectory(getParentPath(path));
        await this.writeVerifiedFile(directoryUri, getBaseName(path), sourcePath, sha256);
      });
    } catch (error) {
      if (!hasErrorCode(error, 'diskFull')) throw error;
      throw new AppError('backupDriveFull', `destination is full (path=${path})`, { cause: error });
    }
  }

  /** A missing `path` is not an error. */
  async deleteFile(path: string): Promise<void> {
    const item = await this.findFile(path);
    if (!item) return;
    await this.callProvider(() => this.documentStore.deleteDocument(item.uri));
    (await this.findListing(getParentPath(path)))?.delete(foldCase(item.name));
  }

  private async writeVerifiedFile(
    directoryUri: string,
    name: string,
    sourcePath: string,
    sha256: string,
  ): Promise<void> {
    const { documentStore } = this;
    const listing = await this.getListing(directoryUri);
    const temporaryName = `${this.destination.id}.partial`;
    const staleItem = listing.get(temporaryName);
    if (staleItem) await documentStore.deleteDocument(staleItem.uri);
    listing.delete(temporaryName);

    const temporaryUri = await documentStore.createFile(directoryUri, temporaryName);
    try {
      await documentStore.copyFromPath(sourcePath, temporaryUri);
      const actualSha256 = await documentStore.computeSha256(temporaryUri);
      if (actualSha256 !== sha256) {
        throw new AppError(
          'backupCopyMismatch',
          `actualSha256=${actualSha256} differs from sha256=${sha256} (sourcePath=${sourcePath})`,
        );
      }
      // A backup deletes nothing, not even a copy that failed its check.
      const damagedItem = listing.get(foldCase(name));
      if (damagedItem) {
        await documentStore.renameDocument(damagedItem.uri, `${name}.damaged`, directoryUri);
      }
      listing.delete(foldCase(name));
      const uri = await documentStore.renameDocument(temporaryUri, name, directoryUri);
      listing.set(foldCase(name), { uri, name, isDirectory: false, sizeBytes: null });
    } catch (error) {
      // If this fails too, the next write to the directory deletes the file.
      await ignoreFailure(documentStore.deleteDocument(temporaryUri));
      throw error;
    }
  }

  private async getListing(directoryUri: string): Promise<Listing> {
    const cachedListing = this.listingsByUri.get(directoryUri);
    if (cachedListing) return cachedListing;
    const items = await this.callProvider(() => this.documentStore.listDirectory(directoryUri));
    const listing = new Map(items.map((item) => [foldCase(item.name), item]));
    this.listingsByUri.set(directoryUri, listing);
    return listing;
  }

  private async findListing(directoryPath: string): Promise<Listing | null> {
    let listing = await this.getListing(this.destination.uri);
    for (const name of [...this.rootNames, ...directoryPath.split('/')]) {
      const item = listing.get(foldCase(name));
      if (!item?.isDirectory) return null;
      listing = await this.getListing(item.uri);
    }
    return listing;
  }

  private async ensureDirectory(directoryPath: string): Promise<string> {
    let { uri } = this.destination;
    for (const name of [...this.rootNames, ...directoryPath.split('/')]) {
      const listing = await this.getListing(uri);
      const item = listing.get(foldCase(name));
      uri = item?.uri ?? (await this.documentStore.createDirectory(uri, name));
      if (item) continue;
      listing.set(foldCase(name), { uri, name, isDirectory: true, sizeBytes: null });
      this.listingsByUri.set(uri, new Map());
    }
    return uri;
  }

  /** A provider's error does not tell a removed drive or a revoked grant from a fault of one file. */
  private async callProvider<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      await this.assertAvailable();
      throw error;
    }
  }

  private async assertAvailable(): Promise<void> {
    const { uri } = this.destination;
    const access = await this.documentStore.getDirectoryAccess(uri);
    const errorCode = ACCESS_ERROR_CODES[access];
    if (errorCode) throw new AppError(errorCode, `destination has access=${access} (uri=${uri})`);
  }
}
