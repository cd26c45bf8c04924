import { getFileError } from './files';

test.each([
  ['Plan café 会議.pdf', 52_428_800],
  ['photo.HEIC', 1],
  ['README', 1],
])('%s of %i bytes is accepted', (fileName, sizeBytes) => {
  expect(getFileError({ fileName, sizeBytes })).toBeNull();
});

test('one byte past the limit is refused', () => {
  expect(getFileError({ fileName: 'tour.mov', sizeBytes: 52_428_801 })).toBe(
    '“tour.mov” is larger than 50 MB.',
  );
});

test.each(['setup.EXE', 'invoice.pdf.bat', 'install.sh'])('%s is refused', (fileName) => {
  expect(getFileError({ fileName, sizeBytes: 1 })).toContain('is a program or script');
});
