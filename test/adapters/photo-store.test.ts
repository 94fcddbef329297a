import { photoStore, storePhoto } from '@/lib/adapters/native/photo-store';

import { fileUris, resetFileSystem } from '../support/file-system';

jest.mock('expo-file-system', () => jest.requireActual('../support/file-system'));

beforeEach(resetFileSystem);

it('moves a photo out of the cache directory', async () => {
  fileUris.add('file:///cache/ImageManipulator/a.jpg');

  const uri = await storePhoto('file:///cache/ImageManipulator/a.jpg');

  expect(uri).toBe('file:///documents/draft-photos/a.jpg');
  expect([...fileUris]).toEqual([uri]);
});

it('finds a photo after iOS has moved the container', () => {
  expect(photoStore.resolveUri('file:///old/Documents/draft-photos/a.jpg')).toBe(
    'file:///documents/draft-photos/a.jpg',
  );
});

it('leaves the URI of any other file unchanged', () => {
  expect(photoStore.resolveUri('file:///cache/a.pdf')).toBe('file:///cache/a.pdf');
});

it('deletes only the selected photos', () => {
  fileUris.add('file:///documents/draft-photos/a.jpg').add('file:///documents/draft-photos/b.jpg');

  photoStore.deletePhotos((fileName) => fileName === 'a.jpg');

  expect([...fileUris]).toEqual(['file:///documents/draft-photos/b.jpg']);
});
