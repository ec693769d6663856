import handwrittenNote from './handwritten-note.jpg';
import identityCard from './identity-card.jpg';
import labResults from './lab-results.jpg';
import lease from './lease.jpg';
import policy from './policy.jpg';
import receipt from './receipt.jpg';
import taxReturnUri from './tax-return.pdf';

export const SAMPLE_IMAGES = { lease, policy, receipt, labResults, identityCard, handwrittenNote };
export const SAMPLE_PDFS = { taxReturn: { uri: taxReturnUri } };

export async function fetchSampleBytes({ uri }: { uri: string }): Promise<Uint8Array> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Fetching failed (uri=${uri}, status=${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
}
