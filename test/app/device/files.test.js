import { Platform, Share } from 'react-native';
import AndroidShare from 'react-native-share';
import { createFiles } from '../../../src/Device/files';
import { disk, downloads } from './fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('./fakeBlobUtil').blobUtil);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PDF = `%PDF-1.3\n${'page '.repeat(20)}\n%%EOF\n`;
const FILE = '/cache/bills/acme/march.pdf';
const files = createFiles();

function startDownload() {
  const onProgress = jest.fn();
  const result = files.downloadPdf({
    url: 'https://functions.example/billPdf',
    headers: { Authorization: 'Bearer token' },
    path: 'acme/march.pdf',
    onProgress,
  });
  return { ...downloads.pop(), result, onProgress };
}

beforeEach(() => {
  jest.useFakeTimers();
  disk.clear();
});
afterEach(() => jest.restoreAllMocks());

test('saves a PDF, sending the token and reporting known progress', async () => {
  const { request, report, finish, result, onProgress } = startDownload();
  report(0, -1);
  report(25, 100);
  finish(200, PDF);
  await result;

  expect(request).toEqual([
    'GET',
    'https://functions.example/billPdf',
    { Authorization: 'Bearer token' },
  ]);
  expect(onProgress.mock.calls).toEqual([[0.25]]);
  expect([...disk]).toEqual([[FILE, PDF]]);
  expect(jest.getTimerCount()).toBe(0);
});

test('hands back the body of a refusal and keeps no file', async () => {
  const { finish, result } = startDownload();
  finish(403, '{"error":"forbidden"}');
  await expect(result).rejects.toHaveProperty('body', '{"error":"forbidden"}');
  expect(disk.size).toBe(0);
});

test.each([
  ['a Wi-Fi sign-in page', '<html>Sign in</html>'],
  ['an empty reply', ''],
  ['a PDF that lacks its start', PDF.slice(10)],
  ['a PDF that lacks its end', PDF.slice(0, 40)],
])('does not keep %s', async (_, content) => {
  const { finish, result } = startDownload();
  finish(200, content);
  await expect(result).rejects.toThrow('Not a whole PDF');
  expect(disk.size).toBe(0);
});

test('removes what an interrupted download wrote', async () => {
  const { interrupt, result } = startDownload();
  interrupt(PDF.slice(0, 40));
  await expect(result).rejects.toThrow('interrupted');
  expect(disk.size).toBe(0);
});

test('gives up on a download that goes silent', async () => {
  const { report, result } = startDownload();
  report(25, 100);
  jest.runAllTimers();
  await expect(result).rejects.toThrow('canceled');
});

test('waits for a slow download that keeps moving', async () => {
  const { report, finish, result } = startDownload();
  for (const received of [25, 50, 75]) {
    jest.advanceTimersByTime(100 * 1000);
    report(received, 100);
  }
  finish(200, PDF);
  await result;
  expect(disk.get(FILE)).toBe(PDF);
});

test("removes one company's files, or every bill and nothing else", async () => {
  const others = ['/cache/bills/beta/march.pdf', '/cache/image.png'];
  [FILE, ...others].forEach(path => disk.set(path, PDF));

  await files.remove('acme');
  expect([...disk.keys()]).toEqual(others);
  await files.remove();
  expect([...disk.keys()]).toEqual(['/cache/image.png']);
});

test("shares through React Native's sheet on iOS", async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});
  await files.sharePdf('acme/march.pdf');
  expect(Share.share).toHaveBeenCalledWith({ url: `file://${FILE}` });
});

test('shares the file itself on Android, where closing the sheet is no error', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await files.sharePdf('acme/march.pdf');
  expect(AndroidShare.open).toHaveBeenCalledWith({
    url: `file://${FILE}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
});
