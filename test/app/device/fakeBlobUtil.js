/** File contents by path. */
export const disk = new Map();

/** The downloads begun, each with the controls that move it along. */
export const downloads = [];

const within = path =>
  [...disk.keys()].filter(each => `${each}/`.startsWith(`${path}/`));

function download(path, request) {
  const controls = { request };
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    controls.finish = (status, content) => {
      disk.set(path, content);
      resolve({ info: () => ({ status }) });
    };
    controls.interrupt = content => {
      disk.set(path, content);
      reject(new Error('Download interrupted.'));
    };
  });
  downloads.push(controls);
  return Object.assign(task, {
    cancel,
    progress(report) {
      controls.report = report;
      return task;
    },
  });
}

export const blobUtil = {
  base64: { decode: atob },
  config: ({ path }) => ({ fetch: (...request) => download(path, request) }),
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: async path => within(path).length > 0,
    unlink: async path => within(path).forEach(each => disk.delete(each)),
    slice: async (from, to, start, end) =>
      disk.set(to, disk.get(from).slice(start, end)),
    readFile: async (path, encoding) =>
      Buffer.from(disk.get(path)).toString(encoding),
  },
};
