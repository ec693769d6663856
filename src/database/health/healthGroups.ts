import type { FileEntry } from '@/types/files';
import type { GroupTotals, HealthEntry, HealthGroup } from '@/types/health';

import { BACKED_UP_HASHES } from '../backup/objects';
import type { Database } from '../Database';
import { queryFiles } from '../files/fileRows';
import { buildSql, joinSql, type SqlStatement } from '../sql';

// Groups are derived from the current rows and never stored, so they follow every change to a file.

export interface GroupFilter {
  group: HealthGroup;
  /** The IDs by which a message can name a former owner key. */
  formerSubkeyIds?: string[];
  subset?: keyof typeof SUBSET_CONDITIONS;
}

type DetailRow = Pick<HealthEntry, 'id' | 'errorCode'> & { isRepairable: number };

const FROM_FILES = buildSql`
  FROM files f
  LEFT JOIN file_checks c ON c.file_id = f.id
  LEFT JOIN rotation_failures r ON r.file_id = f.id`;

const IS_REPAIRABLE = buildSql`(
  (f.is_missing OR f.sig_status = 'invalid') AND c.actual_sha256 IS NOT f.sha256
  AND f.sha256 IN (${BACKED_UP_HASHES}))`;

const SUBSET_CONDITIONS = {
  all: buildSql`TRUE`,
  repairable: IS_REPAIRABLE,
  withoutRotationFailure: buildSql`r.file_id IS NULL`,
};

function buildOldKeyCondition(formerSubkeyIds: string[]): SqlStatement {
  const namesFormerKey = formerSubkeyIds.reduce(
    (condition, subkeyId) => buildSql`${condition} OR instr(f.recipient_key_ids, ${subkeyId})`,
    buildSql`FALSE`,
  );
  return buildSql`(f.is_missing = 0 AND (${namesFormerKey}))`;
}

/** Evaluates to the group of a file besides `oldKey`, or to null if it has none. */
function buildGroupExpression(formerSubkeyIds: string[]): SqlStatement {
  return buildSql`
    CASE
      WHEN f.is_missing THEN (
        SELECT 'missing' FROM directories
        WHERE id = f.directory_id AND trashed_at IS NULL AND c.file_id IS NOT NULL
      )
      WHEN f.sig_status = 'invalid' THEN 'damaged'
      WHEN c.error_code IS NOT NULL THEN 'uncheckable'
      WHEN f.sig_status = 'unknownKey' THEN 'unknownSigner'
      WHEN f.sig_status IN ('expiredKey', 'revokedKey', 'weakKey') THEN 'signerWarning'
      WHEN ${buildOldKeyCondition(formerSubkeyIds)} THEN NULL
      WHEN c.file_id IS NULL THEN 'unchecked'
      ELSE 'intact'
    END`;
}

function buildGroupSource({ group, formerSubkeyIds = [], subset = 'all' }: GroupFilter) {
  const isMember =
    group === 'oldKey'
      ? buildOldKeyCondition(formerSubkeyIds)
      : buildSql`${buildGroupExpression(formerSubkeyIds)} = ${group}`;
  return buildSql`${FROM_FILES} WHERE ${isMember} AND ${SUBSET_CONDITIONS[subset]}`;
}

export function countGroupFiles(database: Database, filter: GroupFilter): Promise<number> {
  return database.queryNumber(buildSql`SELECT count(*) ${buildGroupSource(filter)}`);
}

/** Lists the key IDs that the headers of the matching files name. */
export async function listGroupRecipientKeyIds(
  database: Database,
  filter: GroupFilter,
): Promise<string[]> {
  const rows = await database.queryRows<{ keyIds: string }>(
    buildSql`SELECT DISTINCT f.recipient_key_ids AS keyIds ${buildGroupSource(filter)}`,
  );
  return rows.flatMap(({ keyIds }) => keyIds.split(' ').filter(Boolean));
}

/** Lists the groups that have files, in no particular order. */
export function listGroupTotals(
  database: Database,
  formerSubkeyIds: string[],
): Promise<GroupTotals[]> {
  return database.queryRows(buildSql`
    SELECT * FROM (
      SELECT ${buildGroupExpression(formerSubkeyIds)} AS "group", count(*) AS fileCount,
        count(*) FILTER (WHERE ${IS_REPAIRABLE}) AS repairableCount
      ${FROM_FILES} GROUP BY 1
      UNION ALL
      SELECT 'oldKey', count(*), 0 ${buildGroupSource({ group: 'oldKey', formerSubkeyIds })}
    ) WHERE "group" IS NOT NULL AND fileCount > 0`);
}

/** Lists up to `limit` files that follow `after`. By name, a file precedes its attachments. */
export async function listGroupFiles(
  database: Database,
  filter: GroupFilter,
  { after, limit }: { after?: Pick<FileEntry, 'id' | 'name'>; limit: number },
): Promise<HealthEntry[]> {
  const rows = await database.queryRows<DetailRow>(buildSql`
    SELECT f.id, iif(${filter.group === 'oldKey'}, r.error_code, c.error_code) AS errorCode,
      ${IS_REPAIRABLE} AS isRepairable
    ${buildGroupSource(filter)}
      AND (f.name COLLATE NOCASE, f.id) > (${after?.name ?? ''}, ${after?.id ?? ''})
    ORDER BY f.name COLLATE NOCASE, f.id LIMIT ${limit}`);
  const files = await queryFiles(
    database,
    buildSql`f.id IN (${joinSql(rows.map(({ id }) => id))})`,
  );
  const filesById = new Map(files.map((file) => [file.id, file]));
  return rows.flatMap(({ id, errorCode, isRepairable }) => {
    const file = filesById.get(id);
    return file ? [{ ...file, errorCode, isRepairable: isRepairable === 1 }] : [];
  });
}

export async function findMissingFile(database: Database, id: string): Promise<FileEntry | null> {
  const [file] = await queryFiles(database, buildSql`f.id = ${id} AND f.is_missing = 1`);
  return file ?? null;
}

/** Deletes the row of the missing file `id` or, without one, of every missing file. */
export function deleteMissingRows(database: Database, id?: string): Promise<void> {
  const isSelected = id === undefined ? buildSql`TRUE` : buildSql`f.id = ${id}`;
  return database.runStatements(buildSql`
    DELETE FROM files
    WHERE id IN (SELECT f.id ${buildGroupSource({ group: 'missing' })} AND ${isSelected})`);
}
