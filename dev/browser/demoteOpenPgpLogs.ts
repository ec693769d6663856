/* eslint-disable no-console -- This module changes the level of a library's console output. */

/** In a development bundle, openpgp.js logs even the errors that its caller handles. */
export function demoteOpenPgpLogs(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    const logValues = values[0] === '[OpenPGP.js debug]' ? console.debug : logError;
    logValues(...values);
  };
}
