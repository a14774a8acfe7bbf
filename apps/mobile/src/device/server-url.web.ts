/** The server serves the browser app itself. */
export const serverUrl = window.location.origin;
