import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import AndroidShare from 'react-native-share';

const SILENCE_MS = 120 * 1000;

async function save({ url, headers, file, onProgress }) {
  const task = BlobUtil.config({ path: file, timeout: SILENCE_MS }).fetch(
    'GET',
    url,
    headers,
  );
  // On Android the library's timeout covers only connecting, so a stalled download would never end.
  const startTimer = () => setTimeout(() => task.cancel(), SILENCE_MS);
  let timer = startTimer();
  try {
    return await task.progress((received, total) => {
      clearTimeout(timer);
      timer = startTimer();
      if (total > 0) {
        onProgress(received / total);
      }
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Bill PDFs, by paths inside one cache folder. */
export function createFiles() {
  const { base64, fs } = BlobUtil;
  const absolute = path =>
    [fs.dirs.CacheDir, 'bills', path].filter(Boolean).join('/');

  async function remove(path) {
    if (await fs.exists(absolute(path))) {
      await fs.unlink(absolute(path));
    }
  }

  async function readPart(path, start, end) {
    const part = `${path}.part`;
    await fs.slice(absolute(path), absolute(part), start, end);
    const encoded = await fs.readFile(absolute(part), 'base64');
    await remove(part);
    return base64.decode(encoded);
  }

  // The end matters too: on iOS the library reports success when the disk fills up.
  const isWholePdf = async path =>
    (await readPart(path, 0, 5)) === '%PDF-' &&
    (await readPart(path, -16)).includes('%%EOF');

  return {
    /** With no path, removes every file. */
    remove,

    /** Leaves no file when it fails. The error has the server's `body`, if it refused. */
    async downloadPdf({ path, ...request }) {
      try {
        const response = await save({ ...request, file: absolute(path) });
        // The library saves an error page as if it were the file.
        if (response.info().status !== 200) {
          throw Object.assign(new Error('Download refused'), {
            body: await fs.readFile(absolute(path), 'utf8'),
          });
        }
        if (!(await isWholePdf(path))) {
          throw new Error('Not a whole PDF');
        }
      } catch (error) {
        await remove(path);
        throw error;
      }
    },

    sharePdf(path) {
      const url = `file://${absolute(path)}`;
      // React Native's Share drops files on Android.
      return Platform.OS === 'ios'
        ? Share.share({ url })
        : AndroidShare.open({
            url,
            type: 'application/pdf',
            failOnCancel: false,
          });
    },
  };
}
