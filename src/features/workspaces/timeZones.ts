import { sortBy, uniq } from 'es-toolkit';

import type { TimeZone } from '../../api/generated';
import type { Option } from '../../components/OptionList';

/** Returns "Los Angeles" for the IANA name "America/Los_Angeles". */
export function formatTimeZone(name: string): string {
  // IANA's fixed offsets have POSIX signs, which are the opposite of ISO 8601's.
  const path = name.replace('Etc/GMT+', 'UTC−').replace('Etc/GMT-', 'UTC+');
  return path.slice(path.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Lists `suggestedNames`, which may be missing from `timeZones`, and then the rest by city. */
export function buildTimeZoneOptions(timeZones: TimeZone[], suggestedNames: string[]): Option[] {
  const countryNames = new Map(timeZones.map(({ name, countryName }) => [name, countryName]));
  const sortedTimeZones = sortBy(timeZones, [({ name }) => formatTimeZone(name)]);
  return uniq([...suggestedNames, ...sortedTimeZones.map(({ name }) => name)]).map((name) => ({
    value: name,
    label: formatTimeZone(name),
    description: countryNames.get(name),
  }));
}
