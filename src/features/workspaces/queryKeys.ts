export const TIME_ZONES_QUERY_KEY = ['timeZones'];
