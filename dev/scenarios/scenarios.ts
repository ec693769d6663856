export interface Scenario {
  /** The value of the `scenario` query parameter. */
  name: string;
  description: string;
  /** The default is `samples`. */
  files?: 'none' | 'samples';
  /** Copies of the sample photos are added until there are this many files. */
  fileCount?: number;
  needsSetup?: boolean;
  isKeyManagerMissing?: boolean;
  isPassphraseRequired?: boolean;
  isCameraDenied?: boolean;
  isOlderDevice?: boolean;
  isAppLocked?: boolean;
  hasProblemFiles?: boolean;
  freeBytes?: number;
}

const DEFAULT_SCENARIO: Scenario = {
  name: 'first-run',
  description: 'Setup check, then the samples',
  needsSetup: true,
};

export const SCENARIOS: Scenario[] = [
  DEFAULT_SCENARIO,
  { name: 'sample', description: 'Set up, with sample documents' },
  { name: 'empty', description: 'Set up, with no files', files: 'none' },
  {
    name: 'key-manager-missing',
    description: 'OpenKeychain is not installed',
    needsSetup: true,
    isKeyManagerMissing: true,
  },
  {
    name: 'passphrase-required',
    description: 'Signing and opening ask first',
    isPassphraseRequired: true,
  },
  { name: 'camera-denied', description: 'No camera permission', isCameraDenied: true },
  { name: 'low-storage', description: '20 MB of free space', freeBytes: 20_000_000 },
  { name: 'older-device', description: 'Android 10, with more locations', isOlderDevice: true },
  { name: 'medium', description: '1,000 files', fileCount: 1000 },
  { name: 'large', description: '10,000 files', fileCount: 10_000 },
  { name: 'locked', description: 'App lock, first attempt canceled', isAppLocked: true },
  {
    name: 'problem-files',
    description: 'Damaged files, doubtful signatures, long names',
    files: 'none',
    hasProblemFiles: true,
  },
];

export function getScenario(name = DEFAULT_SCENARIO.name): Scenario {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (scenario) return scenario;
  const knownNames = SCENARIOS.map((candidate) => candidate.name).join(', ');
  throw new Error(`scenario must be one of ${knownNames} (scenario=${name})`);
}
