/** The server serves the web app itself. */
export const SERVER_ADDRESS = window.location.origin;
