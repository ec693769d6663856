import type { JSHandle, Page } from '@playwright/test';

import type { BrowserAdapters } from '@dev/browser/createBrowserAdapters';

/** For example `fileStore.readBytes`. */
type MethodPath = {
  [Name in keyof BrowserAdapters]: `${Name}.${string & keyof BrowserAdapters[Name]}`;
}[keyof BrowserAdapters];

interface Fault {
  type: 'failure' | 'hold';
  methodPath: MethodPath;
  /** Only calls whose arguments contain this text are affected. */
  argumentText: string;
}

/** Runs in the page. Returns the function that removes the fault. */
function injectFault({ type, methodPath, argumentText }: Fault): () => void {
  const [adapterName = '', methodName = ''] = methodPath.split('.');
  const adapter = Reflect.get(window.previewAdapters, adapterName);
  const method = adapter[methodName];
  const { promise: released, resolve: releaseCalls } = Promise.withResolvers<void>();
  adapter[methodName] = async (...parameters: unknown[]) => {
    if (JSON.stringify(parameters).includes(argumentText)) {
      // A relative path is rejected with the app's own `storageFailed` error.
      await (type === 'hold'
        ? released
        : window.previewAdapters.fileStore.appendBytes('relative', new Uint8Array()));
    }
    return method.apply(adapter, parameters);
  };
  return () => {
    adapter[methodName] = method;
    releaseCalls();
  };
}

/** Changes the simulated phone from outside the app. Paths are relative to the App folder. */
export class PreviewDevice {
  private readonly faultHandles: JSHandle<() => void>[] = [];

  constructor(private readonly page: Page) {}

  /** Matching calls reject until `clearFaults`. */
  failCalls(methodPath: MethodPath, argumentText = ''): Promise<void> {
    return this.addFault({ type: 'failure', methodPath, argumentText });
  }

  /** Matching calls stay pending until `clearFaults`. After `failCalls`, they then reject. */
  holdCalls(methodPath: MethodPath, argumentText = ''): Promise<void> {
    return this.addFault({ type: 'hold', methodPath, argumentText });
  }

  async clearFaults(): Promise<void> {
    for (const handle of this.faultHandles.splice(0).reverse()) {
      await handle.evaluate((removeFault) => removeFault());
    }
  }

  /** react-native-web derives `AppState` from the visibility of the document. */
  setForeground(isForeground: boolean): Promise<void> {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  setFreeBytes(freeBytes: number): Promise<void> {
    return this.page.evaluate(
      (byteCount) => window.previewAdapters.fileStore.setFreeBytes(byteCount),
      freeBytes,
    );
  }

  /** Removes from OpenKeychain the key whose user ID starts with `keyName`. */
  removeKey(keyName: string): Promise<void> {
    return this.page.evaluate((name) => {
      const { openKeychain } = window.previewAdapters;
      for (const { keyId, userId } of openKeychain.listKeys()) {
        if (userId.startsWith(name)) openKeychain.removeKey(keyId);
      }
      return openKeychain.saveState();
    }, keyName);
  }

  deletePath(relativePath: string): Promise<void> {
    return this.page.evaluate((path) => {
      const { fileStore, storagePaths } = window.previewAdapters;
      return fileStore.deletePath(`${storagePaths.appPublicDirectory}/${path}`);
    }, relativePath);
  }

  /** Without `sourcePath`, it overwrites the end of the file with zeros. */
  overwriteFile(targetPath: string, sourcePath?: string): Promise<void> {
    return this.page.evaluate(
      async ([target, source]) => {
        const { fileStore, storagePaths } = window.previewAdapters;
        const rootPath = storagePaths.appPublicDirectory;
        const bytes = await fileStore.readBytes(`${rootPath}/${source ?? target}`);
        await fileStore.writeBytes(`${rootPath}/${target}`, source ? bytes : bytes.fill(0, -8));
      },
      [targetPath, sourcePath],
    );
  }

  /** Delivers files as another app does with Share. */
  sendFiles(textByName: Record<string, string>): Promise<void> {
    return this.page.evaluate(async (entries) => {
      const { documentStore, incomingFileSource } = window.previewAdapters;
      const files = entries.map(([name, text]) => new File([text], name));
      incomingFileSource.sendFiles(await documentStore.addBrowserFiles(files));
    }, Object.entries(textByName));
  }

  private async addFault(fault: Fault): Promise<void> {
    this.faultHandles.push(await this.page.evaluateHandle(injectFault, fault));
  }
}
