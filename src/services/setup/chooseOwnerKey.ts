import type { KeyUsability } from '@/types/keys';

import type { Services } from '../Services';

/** `chosen`, `canceled`, or the cause for which the key was refused. */
export type OwnerKeyChoice =
  'chosen' | 'canceled' | 'secretMissing' | Exclude<KeyUsability, 'usable'>;

/** Has the user pick a secret key, or generate a demo key, and makes it the owner key. */
export async function chooseOwnerKey(
  { keyService, setupCheck }: Pick<Services, 'keyService' | 'setupCheck'>,
  source: 'existing' | 'demo',
): Promise<OwnerKeyChoice> {
  const keyRef = await (source === 'demo'
    ? keyService.createDemoKey()
    : keyService.selectOwnerKey());
  if (!keyRef) return 'canceled';

  // OpenKeychain offers every key that can sign, including those without an encryption subkey.
  const usability = await keyService.getKeyUsability(keyRef.keyId);
  if (usability !== 'usable') return usability;
  if (!(await keyService.hasSecretKey(keyRef.keyId))) return 'secretMissing';

  await setupCheck.setOwnerKey(keyRef);
  return 'chosen';
}
