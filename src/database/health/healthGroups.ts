import type { FileEntry } from '@/types/files';
import type { GroupTotals, HealthEntry, HealthGroup } from '@/types/health';

import { BACKED_UP_HASHES } from '../backup/objects';
import type { Database } from '../Database';
import { prepareCandidateSource } from '../files/fileCandidates';
import { buildClassMemberQuery, getClassTotals, IS_OUTSIDE_TRASH } from '../files/fileClasses';
import { queryFiles } from '../files/fileRows';
import { buildDisjunction, buildSql, joinSql, type SqlStatement } from '../sql';

// Groups are derived from the current rows and never stored, so they follow every change to a file.

export interface GroupFilter {
  group: HealthGroup;
  /** The IDs by which a message can name a former owner key. */
  formerSubkeyIds?: string[];
  subset?: keyof typeof SUBSET_CONDITIONS;
}

type DetailRow = Pick<HealthEntry, 'id' | 'errorCode'> & { isRepairable: number };

const IS_MISSING_OR_DAMAGED = buildSql`(f.is_missing OR f.sig_status = 'invalid')`;
const IS_REPAIRABLE = buildSql`(
  ${IS_MISSING_OR_DAMAGED}
  AND f.sha256 IS NOT (SELECT actual_sha256 FROM file_checks WHERE file_id = f.id)
  AND EXISTS (${BACKED_UP_HASHES} AND sha256 = f.sha256))`;

const CHECK_ERROR_CODE = buildSql`(SELECT error_code FROM file_checks WHERE file_id = f.id)`;
const ROTATION_ERROR_CODE = buildSql`(SELECT error_code FROM rotation_failures WHERE file_id = f.id)`;

const SUBSET_CONDITIONS = {
  all: buildSql`TRUE`,
  repairable: IS_REPAIRABLE,
  withoutRotationFailure: buildSql`${ROTATION_ERROR_CODE} IS NULL`,
};

function buildOldKeyCondition(formerSubkeyIds: string[]): SqlStatement {
  const conditions = formerSubkeyIds.map((id) => buildSql`instr(f.recipient_key_ids, ${id})`);
  return buildSql`(f.is_missing = 0 AND ${buildDisjunction(conditions)})`;
}

/** Evaluates to the group of a class besides `oldKey`, or to null if it has none. */
function buildGroupExpression(formerSubkeyIds: string[]): SqlStatement {
  return buildSql`
    CASE
      WHEN f.is_missing THEN iif(f.check_state != 'none' AND ${IS_OUTSIDE_TRASH}, 'missing', NULL)
      WHEN f.sig_status = 'invalid' THEN 'damaged'
      WHEN f.check_state = 'failed' THEN 'uncheckable'
      WHEN f.sig_status = 'unknownKey' THEN 'unknownSigner'
      WHEN f.sig_status IN ('expiredKey', 'revokedKey', 'weakKey') THEN 'signerWarning'
      WHEN ${buildOldKeyCondition(formerSubkeyIds)} THEN NULL
      WHEN f.check_state = 'none' THEN 'unchecked'
      ELSE 'intact'
    END`;
}

/** Returns the class condition on the files of the group, whatever the subset. */
function buildGroupCondition({ group, formerSubkeyIds = [] }: GroupFilter): SqlStatement {
  return group === 'oldKey'
    ? buildOldKeyCondition(formerSubkeyIds)
    : buildSql`${buildGroupExpression(formerSubkeyIds)} = ${group}`;
}

export async function countGroupFiles(database: Database, filter: GroupFilter): Promise<number> {
  const { subset = 'all' } = filter;
  const isMember = buildGroupCondition(filter);
  if (subset === 'all') return (await getClassTotals(database, isMember)).fileCount;
  return database.queryNumber(buildSql`
    SELECT count(*) FROM files f
    WHERE f.rowid IN (${buildClassMemberQuery(isMember)}) AND ${SUBSET_CONDITIONS[subset]}`);
}

/** Lists the key IDs that the headers of the group's files name. */
export async function listGroupRecipientKeyIds(
  database: Database,
  filter: Omit<GroupFilter, 'subset'>,
): Promise<string[]> {
  const rows = await database.queryRows<{ keyIds: string }>(buildSql`
    SELECT DISTINCT f.recipient_key_ids AS keyIds
    FROM file_classes f WHERE ${buildGroupCondition(filter)}`);
  return rows.flatMap(({ keyIds }) => keyIds.split(' ').filter(Boolean));
}

/** Lists the groups that have files, in no particular order. */
export function listGroupTotals(
  database: Database,
  formerSubkeyIds: string[],
): Promise<GroupTotals[]> {
  const group = buildGroupExpression(formerSubkeyIds);
  const problemRowids = buildClassMemberQuery(IS_MISSING_OR_DAMAGED);
  return database.queryRows(buildSql`
    SELECT "group", sum(file_count) AS fileCount, sum(repairable_count) AS repairableCount FROM (
      SELECT ${group} AS "group", file_count, 0 AS repairable_count FROM file_classes f
      UNION ALL
      SELECT 'oldKey', file_count, 0 FROM file_classes f
      WHERE ${buildOldKeyCondition(formerSubkeyIds)}
      UNION ALL
      SELECT ${group}, 0, 1 FROM files f WHERE f.rowid IN (${problemRowids}) AND ${IS_REPAIRABLE}
    ) GROUP BY "group" HAVING "group" IS NOT NULL`);
}

/** Lists up to `limit` files that follow `after`. By name, a file precedes its attachments. */
export async function listGroupFiles(
  database: Database,
  filter: GroupFilter,
  { after, limit }: { after?: Pick<FileEntry, 'id' | 'name'>; limit: number },
): Promise<HealthEntry[]> {
  const { group, subset = 'all' } = filter;
  const isMember = buildGroupCondition(filter);
  const candidates = await prepareCandidateSource(
    database,
    [buildClassMemberQuery(isMember)],
    buildSql`INDEXED BY all_files_by_name`,
  );
  const rows = await database.queryRows<DetailRow>(buildSql`
    SELECT f.id, ${group === 'oldKey' ? ROTATION_ERROR_CODE : CHECK_ERROR_CODE} AS errorCode,
      ${IS_REPAIRABLE} AS isRepairable
    FROM ${candidates} AND ${isMember} AND ${SUBSET_CONDITIONS[subset]}
      AND f.name COLLATE NOCASE >= ${after?.name ?? ''}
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
  const isMissing = buildGroupCondition({ group: 'missing' });
  const isSelected = id === undefined ? buildSql`f.is_missing = 1` : buildSql`f.id = ${id}`;
  return database.runStatements(
    buildSql`DELETE FROM files AS f WHERE ${isSelected} AND ${isMissing}`,
  );
}
