import { listCategoryTotals } from '@/database/directoryTotals';
import {
  countGroupFiles,
  listGroupRecipientKeyIds,
  listGroupTotals,
} from '@/database/health/healthGroups';
import { findLastFinishedCheck, hasUnfinishedCheck } from '@/database/health/integrityChecks';
import { hasPendingRotation } from '@/database/health/keyRotations';
import { HEALTH_GROUPS } from '@/types/health';

import { listOwnerKeys, type KeyDependencies } from '../keys/keyLookup';

export type HealthSummary = Awaited<ReturnType<typeof getHealthSummary>>;

/** Lists the IDs by which a message can name a former owner key. It never prompts. */
export async function listFormerSubkeyIds(dependencies: KeyDependencies): Promise<string[]> {
  const { ownKeyId } = dependencies.settingsStore.getSettings();
  const ownerKeys = await listOwnerKeys(dependencies);
  return ownerKeys.flatMap(({ keyId, subkeyIds }) => (keyId === ownKeyId ? [] : subkeyIds));
}

/** Message headers tell this, so it needs no integrity check. */
export async function countOldKeyFiles(dependencies: KeyDependencies): Promise<number> {
  const formerSubkeyIds = await listFormerSubkeyIds(dependencies);
  return countGroupFiles(dependencies.database, { group: 'oldKey', formerSubkeyIds });
}

export async function listOldKeyRecipientKeyIds(dependencies: KeyDependencies): Promise<string[]> {
  const formerSubkeyIds = await listFormerSubkeyIds(dependencies);
  return listGroupRecipientKeyIds(dependencies.database, { group: 'oldKey', formerSubkeyIds });
}

/** `groups` has the groups that contain files, in the order of `HEALTH_GROUPS`. */
export async function getHealthSummary(dependencies: KeyDependencies) {
  const { database, settingsStore } = dependencies;
  const totals = await listGroupTotals(database, await listFormerSubkeyIds(dependencies));
  const categories = await listCategoryTotals(database);
  return {
    groups: HEALTH_GROUPS.flatMap((group) => totals.filter((row) => row.group === group)),
    storedFileCount: categories.reduce((sum, { fileCount }) => sum + fileCount, 0),
    trashedFileCount: categories.find(({ category }) => category === 'trash')?.fileCount ?? 0,
    lastCheck: await findLastFinishedCheck(database),
    canResumeCheck: await hasUnfinishedCheck(database),
    canResumeRotation: await hasPendingRotation(database, settingsStore.getSettings().ownKeyId),
  };
}
