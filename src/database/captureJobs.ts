import type { CaptureJob } from '@/types/capture';

import type { Database } from './Database';
import { buildSql, joinSql } from './sql';

type FlagName = 'armor' | 'sign' | 'isSigned' | 'hasSkippedRecipient' | 'isRedirected';
type CaptureJobRow = Omit<CaptureJob, FlagName | 'recipientKeyIds'> &
  Record<FlagName, number> & { recipientKeyIds: string };

/** Lists the jobs in capture order. */
export async function listCaptureJobs(database: Database): Promise<CaptureJob[]> {
  const rows = await database.queryRows<CaptureJobRow>(buildSql`
    SELECT id, burst_index AS burstIndex, state, temp_path AS tempPath, error,
      captured_at AS capturedAt, inner_file_name AS innerFileName, file_id AS fileId,
      directory_id AS directoryId, location, recipient_key_ids AS recipientKeyIds, armor,
      sign, is_signed AS isSigned, ciphertext_sha256 AS ciphertextSha256,
      has_skipped_recipient AS hasSkippedRecipient, is_redirected AS isRedirected
    FROM capture_jobs ORDER BY captured_at, burst_index`);
  return rows.map((row) => ({
    ...row,
    recipientKeyIds: row.recipientKeyIds.split(' ').filter(Boolean),
    armor: row.armor === 1,
    sign: row.sign === 1,
    isSigned: row.isSigned === 1,
    hasSkippedRecipient: row.hasSkippedRecipient === 1,
    isRedirected: row.isRedirected === 1,
  }));
}

export function saveCaptureJob(database: Database, job: CaptureJob): Promise<void> {
  return database.runStatements(buildSql`
    INSERT OR REPLACE INTO capture_jobs (id, burst_index, state, temp_path, error, captured_at,
      inner_file_name, file_id, directory_id, location, recipient_key_ids, armor, sign, is_signed,
      ciphertext_sha256, has_skipped_recipient, is_redirected)
    VALUES (${job.id}, ${job.burstIndex}, ${job.state}, ${job.tempPath}, ${job.error},
      ${job.capturedAt}, ${job.innerFileName}, ${job.fileId}, ${job.directoryId}, ${job.location},
      ${job.recipientKeyIds.join(' ')}, ${job.armor}, ${job.sign}, ${job.isSigned},
      ${job.ciphertextSha256}, ${job.hasSkippedRecipient}, ${job.isRedirected})`);
}

export function deleteCaptureJobs(database: Database, ids: string[]): Promise<void> {
  return database.runStatements(buildSql`DELETE FROM capture_jobs WHERE id IN (${joinSql(ids)})`);
}
