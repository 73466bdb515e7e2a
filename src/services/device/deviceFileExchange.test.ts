import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileExchange } from './deviceFileExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exchange = createDeviceFileExchange();

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
});

it('resolves to null when the user cancels the picker', async () => {
  expect(await exchange.pickDocument('audio')).toBeNull();
});

it('offers files of any type as a backup', async () => {
  await exchange.pickDocument('backup');
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it.each([4, 0, null])('measures the copy when the provider reports a size of %s', async (size) => {
  const copy = new File(Paths.cache, 'copy.mp3');
  copy.write('horn');
  const assets = [{ uri: copy.uri, name: 'Air horn.mp3', size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  expect(await exchange.pickDocument('audio')).toEqual({
    uri: copy.uri,
    name: 'Air horn.mp3',
    sizeBytes: 4,
  });
});

it('shares a file with its MIME type, by which Android selects the receiving apps', async () => {
  await exchange.shareFile('file:///cache/run.csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/run.csv', { mimeType: 'text/csv' });
});
