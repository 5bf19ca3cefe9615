import { buildTimeZoneOptions, formatTimeZone } from '../timeZones';

it.each([
  ['America/Los_Angeles', 'Los Angeles'],
  ['America/North_Dakota/Center', 'Center, North Dakota'],
  ['UTC', 'UTC'],
  ['Etc/GMT+8', 'UTC−8'],
  ['Etc/GMT-3', 'UTC+3'],
])('formats %s as %s', (name, expected) => {
  expect(formatTimeZone(name)).toBe(expected);
});

it('lists the suggested time zones first and the rest by city', () => {
  const timeZones = [
    { name: 'America/New_York', countryName: 'United States' },
    { name: 'Asia/Tokyo', countryName: 'Japan' },
    { name: 'Europe/Lisbon', countryName: 'Portugal' },
  ];
  const options = buildTimeZoneOptions(timeZones, ['Asia/Tokyo']);
  expect(options.map(({ label }) => label)).toEqual(['Tokyo', 'Lisbon', 'New York']);
});
