import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { files } from '@/lib/adapters/native/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({
    uri: parts.join('/'),
    create: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
    arrayBuffer: async () => new ArrayBuffer(1),
  })),
}));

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
