/** No other app may choose a screen, so a link only brings Sealfolio to the front. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
