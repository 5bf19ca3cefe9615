/** Overrides the preview's server address, so one export works with a test server on any port. */
export const SERVER_URL_STORAGE_KEY = 'crewfox-preview:serverUrl';

/** The value `indexedDb` moves the cache out of localStorage, which holds only about 5 MB. */
export const CACHE_STORE_STORAGE_KEY = 'crewfox-preview:cacheStore';

/** Simulates the system's text size: `2` is 200%. */
export const FONT_SCALE_STORAGE_KEY = 'crewfox-preview:fontScale';
