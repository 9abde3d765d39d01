import { showSystemSheet } from './systemSheets.js';

/** Keeps downloads in memory, and offers them in a stand-in for the share sheet. */
export function createBrowserFiles() {
  const urlByPath = new Map();

  return {
    downloadPdf: ({ url, headers, path, onProgress }) =>
      new Promise((resolve, reject) => {
        const request = Object.assign(new XMLHttpRequest(), {
          responseType: 'blob',
        });
        request.open('GET', url);
        Object.entries(headers).forEach(([name, value]) =>
          request.setRequestHeader(name, value),
        );
        request.onprogress = ({ loaded, total }) =>
          total > 0 && onProgress(loaded / total);
        request.onerror = () => reject(new Error('Download failed'));
        request.onload = async () => {
          const { status, response } = request;
          if (
            status === 200 &&
            (await response.slice(0, 5).text()) === '%PDF-'
          ) {
            urlByPath.set(path, URL.createObjectURL(response));
            resolve();
          } else {
            reject(
              Object.assign(new Error('Not a PDF'), {
                body: await response.text(),
              }),
            );
          }
        };
        request.send();
      }),

    async sharePdf(path) {
      await showSystemSheet({
        title: 'Share',
        link: { url: urlByPath.get(path), name: path.split('/').pop() },
        buttons: ['Done'],
      });
    },

    async remove(folder = '') {
      for (const [path, url] of urlByPath) {
        if (folder === '' || path === folder || path.startsWith(`${folder}/`)) {
          URL.revokeObjectURL(url);
          urlByPath.delete(path);
        }
      }
    },

    paths: () => [...urlByPath.keys()],
  };
}
