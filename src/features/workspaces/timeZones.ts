import { sortBy, uniqBy } from 'es-toolkit';

import type { TimeZone } from '../../api/generated';
import type { Option } from '../../components/OptionList';

/** Returns "Los Angeles" for the IANA name "America/Los_Angeles". */
export function formatTimeZone(name: string): string {
  // IANA's fixed offsets have POSIX signs, which are the opposite of ISO 8601's.
  const path = name.replace('Etc/GMT+', 'UTC−').replace('Etc/GMT-', 'UTC+');
  const [region = '', ...places] = path.replaceAll('_', ' ').split('/');
  return places.reverse().join(', ') || region;
}

/** Lists `suggestedNames`, which may be missing from `timeZones`, and then the rest by city. */
export function buildTimeZoneOptions(timeZones: TimeZone[], suggestedNames: string[]): Option[] {
  const countryNames = new Map(timeZones.map(({ name, countryName }) => [name, countryName]));
  const buildOption = (name: string) => ({
    value: name,
    label: formatTimeZone(name),
    description: countryNames.get(name),
    keywords: name,
  });
  const options = sortBy(
    timeZones.map(({ name }) => buildOption(name)),
    ['label'],
  );
  return uniqBy([...suggestedNames.map(buildOption), ...options], ({ value }) => value);
}
