import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createSharingServices } from './createSharingServices';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { exportFiles, printer } = createSharingServices();

async function writeFile(name, ...chunks) {
  const writer = await exportFiles.createFile(name);
  for (const chunk of chunks) await writer.appendBytes(Uint8Array.from(chunk));
  return { ...writer, file: await writer.closeFile() };
}

beforeEach(() => exportFiles.deleteAllFiles());

describe('exportFiles', () => {
  it('appends chunks in order', async () => {
    const { file } = await writeFile('a.zip', [1, 2], [3]);
    expect([file.size, Array.from(await new File(file.uri).bytes())]).toEqual([3, [1, 2, 3]]);
  });

  it('keeps two files with one name apart', async () => {
    const [first, second] = [await writeFile('a.cho', [1]), await writeFile('a.cho', [2])];
    expect(first.file.uri).not.toBe(second.file.uri);
  });

  it('deletes a file that is still open', async () => {
    await (await exportFiles.createFile('a.zip')).deleteFile();
    expect(new Directory(Paths.cache, 'exports').list()).toEqual([]);
  });

  it('deletes all files', async () => {
    const { file } = await writeFile('a.zip', [1]);
    await exportFiles.deleteAllFiles();
    expect(new File(file.uri).exists).toBe(false);
  });
});

describe('printer', () => {
  it('resolves when the user dismisses the print dialog', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(printer.printHtml('<p>')).resolves.toBeUndefined();
  });

  it('rejects when printing fails', async () => {
    printAsync.mockRejectedValueOnce(new Error('No printer'));
    await expect(printer.printHtml('<p>')).rejects.toThrow('No printer');
  });

  it('shares a PDF under the given name', async () => {
    printToFileAsync.mockResolvedValueOnce((await writeFile('4f2a.pdf', [37])).file);
    await printer.sharePdf('<p>', 'Home.pdf');
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect([new File(uri).name, new File(uri).size, mimeType]).toEqual([
      'Home.pdf',
      1,
      'application/pdf',
    ]);
  });
});
