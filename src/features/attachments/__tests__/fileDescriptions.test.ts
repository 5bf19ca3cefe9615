import { buildLocalFile } from '../../../testing/builders';
import { describeFile } from '../services/fileDescriptions';

it.each([
  ['Press kit.pdf', 5_452_595, 'PDF · 5.2 MB'],
  ['backup.tar.gz', 104_857_600, 'GZ · 100 MB'],
  ['README', 2_048, '2 KB'],
  ['.env', 0, '0 B'],
])('describes %s of %d bytes as "%s"', (name, sizeBytes, expectedText) => {
  expect(describeFile(buildLocalFile({ name, sizeBytes }))).toBe(expectedText);
});
