import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import AndroidShare from 'react-native-share';

const TIMEOUT_MS = 120 * 1000;
const PDF_HEADER_IN_BASE64 = 'JVBERi0=';

/** Bill PDFs, by paths inside one cache folder. */
export function createFiles() {
  const { fs } = BlobUtil;
  const absolute = path =>
    [fs.dirs.CacheDir, 'bills', path].filter(Boolean).join('/');

  async function remove(path) {
    if (await fs.exists(absolute(path))) {
      await fs.unlink(absolute(path));
    }
  }

  async function isPdf(path) {
    const head = `${path}.head`;
    await fs.slice(absolute(path), absolute(head), 0, 5);
    const start = await fs.readFile(absolute(head), 'base64');
    await remove(head);
    return start === PDF_HEADER_IN_BASE64;
  }

  return {
    /** With no path, removes every file. */
    remove,

    /** Leaves no file when it fails. The error has the server's `body`, if it sent one. */
    async downloadPdf({ url, headers, path, onProgress }) {
      try {
        const response = await BlobUtil.config({
          path: absolute(path),
          timeout: TIMEOUT_MS,
        })
          .fetch('GET', url, headers)
          .progress(
            (received, total) => total > 0 && onProgress(received / total),
          );
        // The library saves an error page as if it were the file.
        if (response.info().status !== 200 || !(await isPdf(path))) {
          throw Object.assign(new Error('Not a PDF'), {
            body: await fs.readFile(absolute(path), 'utf8'),
          });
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
