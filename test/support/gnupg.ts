import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

const COMMON_ARGUMENTS = [
  '--batch',
  '--disable-dirmngr',
  '--pinentry-mode=loopback',
  '--status-fd=2',
  '--trust-model=always',
];

const KEY_ALGORITHMS = {
  rsa: { primaryKey: 'rsa2048', subkey: 'rsa2048' },
  curve25519: { primaryKey: 'ed25519', subkey: 'cv25519' },
};

// GnuPG 2.3 and later otherwise advertise OCB, which OpenKeychain cannot decrypt.
const KEY_PREFERENCES = '--default-preference-list=AES256 AES SHA512 SHA256 ZLIB BZIP2 ZIP';

export type GnuPgKeyType = keyof typeof KEY_ALGORITHMS;

interface GnuPgResult {
  output: Uint8Array;
  /** Standard error, with the status lines such as `[GNUPG:] GOODSIG <key ID>`. */
  statusText: string;
}

/** Runs the installed `gpg` in a temporary home directory. Call `removeHome` afterwards. */
export class GnuPgHome {
  private readonly homePath = mkdtempSync(join(tmpdir(), 'gpg-'));

  /** Throws, with the status text, unless `gpg` exits with 0. */
  runGpg(gpgArguments: string[], input?: Uint8Array | string): GnuPgResult {
    const { error, status, stdout, stderr } = spawnSync(
      'gpg',
      ['--homedir', this.homePath, ...COMMON_ARGUMENTS, ...gpgArguments],
      { input, maxBuffer: MAX_OUTPUT_BYTES },
    );
    if (status !== 0) {
      throw new Error(
        `gpg ${gpgArguments.join(' ')} failed (status=${status}): ${stderr ?? error}`,
      );
    }
    return { output: new Uint8Array(stdout), statusText: stderr.toString() };
  }

  importKey(key: Uint8Array | string): void {
    this.runGpg(['--import'], key);
  }

  /** Generates a signing key with an encryption subkey and no passphrase. */
  generateKey(userId: string, keyType: GnuPgKeyType): { fingerprint: string; keyId: string } {
    const { primaryKey, subkey } = KEY_ALGORITHMS[keyType];
    const options = [KEY_PREFERENCES, '--passphrase', ''];
    const { statusText } = this.runGpg([...options, '--quick-generate-key', userId, primaryKey]);
    const fingerprint = /KEY_CREATED \w (\w{40})/.exec(statusText)?.[1];
    if (!fingerprint) throw new Error(`No KEY_CREATED status for userId=${userId}: ${statusText}`);
    this.runGpg([...options, '--quick-add-key', fingerprint, subkey, 'encr']);
    return { fingerprint, keyId: fingerprint.slice(-16) };
  }

  /** Returns the path of a new file, for an input that `gpg` cannot take on standard input. */
  writeFile(fileName: string, content: Uint8Array): string {
    const path = join(this.homePath, fileName);
    writeFileSync(path, content);
    return path;
  }

  /** Stops the agent of this home and deletes the directory. */
  removeHome(): void {
    execFileSync('gpgconf', ['--homedir', this.homePath, '--kill', 'gpg-agent']);
    rmSync(this.homePath, { recursive: true, force: true });
  }
}
