import { normalizeLinkUrl } from '../linkUrls';

it.each([
  [' example.com/pricing?plan=team ', 'https://example.com/pricing?plan=team'],
  ['example.com:8443', 'https://example.com:8443'],
  ['HTTP://example.com', 'HTTP://example.com'],
  ['maya@example.com', 'mailto:maya@example.com'],
  ['crewfox://workspaces/1', 'crewfox://workspaces/1'],
])('normalizes "%s"', (text, expectedUrl) => {
  expect(normalizeLinkUrl(text)).toBe(expectedUrl);
});

it.each(['', 'Tone of voice', 'javascript:window.close()', 'ftp://example.com', 'https://'])(
  'rejects "%s"',
  (text) => {
    expect(normalizeLinkUrl(text)).toBeNull();
  },
);
