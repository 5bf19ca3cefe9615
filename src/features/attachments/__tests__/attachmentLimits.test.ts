import { buildLocalFile } from '../../../testing/builders';
import { validateFiles } from '../services/attachmentLimits';

it.each([{ sizeBytes: 104_857_600 }, { sizeBytes: 0 }, { name: 'setup.exe.txt' }])(
  'accepts a file with %j',
  (fields) => {
    expect(validateFiles([buildLocalFile(fields)], 10).acceptedFiles).toHaveLength(1);
  },
);

it.each([
  [{ sizeBytes: 104_857_601 }, 'tooLarge'],
  [{ name: '程序.exe' }, 'blockedType'],
  [{ name: 'SETUP.EXE' }, 'blockedType'],
  [{ name: 'app.apk' }, 'blockedType'],
  [{ name: 'app.ipa. ' }, 'blockedType'],
])('rejects a file with %j as %s', (fields, reason) => {
  expect(validateFiles([buildLocalFile(fields)], 10).rejections).toMatchObject([{ reason }]);
});

it('counts only accepted files against remainingCount', () => {
  const files = ['a.exe', 'b.pdf', 'c.pdf'].map((name) => buildLocalFile({ name }));

  expect(validateFiles(files, 1)).toMatchObject({
    acceptedFiles: [{ name: 'b.pdf' }],
    rejections: [{ reason: 'blockedType' }, { reason: 'tooMany' }],
  });
});
