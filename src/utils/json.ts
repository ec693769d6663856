/** Returns undefined for malformed JSON, which the caller's schema then rejects or replaces. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
