/** Overrides the preview's server address, so one export works with a test server on any port. */
export const SERVER_URL_STORAGE_KEY = 'crewfox-preview:serverUrl';
