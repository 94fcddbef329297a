import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { files } from '@/lib/adapters/native/files';

import { fileUris, resetFileSystem } from '../support/file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../support/file-system'));

beforeEach(resetFileSystem);

it('picks nothing when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument(['text/csv'])).toBeUndefined();
});

it('keeps a shared file inside the cache directory whatever its name', async () => {
  await files.shareFile({ name: '../회의록 1/2.pdf', mimeType: 'application/pdf', content: new ArrayBuffer(1) });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/.._회의록 1_2.pdf', { mimeType: 'application/pdf' });
});

it('shares printed HTML under the name of the document', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///print/random.pdf' });

  await files.shareHtmlAsPdf({ name: '납부확인서', html: '<p></p>' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/납부확인서.pdf', { mimeType: 'application/pdf' });
});

it('describes an upload by the current URI of its photo', async () => {
  fileUris.add('file:///documents/draft-photos/a.jpg');
  const photo = { uri: 'file:///old-container/draft-photos/a.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' };

  expect(await files.toUploadPart(photo)).toEqual({
    uri: 'file:///documents/draft-photos/a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('refuses to upload a file that the OS has purged', async () => {
  const document = { uri: 'file:///cache/a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };

  await expect(files.toUploadPart(document)).rejects.toMatchObject({ code: 'missing_local_file' });
});
