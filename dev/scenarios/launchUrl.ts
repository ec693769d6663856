/** The address with which the page was opened. */
export const LAUNCH_URL = new URL(window.location.href);

// The parameter resets all data, so it must be gone before the next reload.
const urlWithoutScenario = new URL(LAUNCH_URL);
urlWithoutScenario.searchParams.delete('scenario');
window.history.replaceState(null, '', urlWithoutScenario);
