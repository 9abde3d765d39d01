import Metro from 'metro';
import { browserMetroConfig } from './metroConfig.js';
import { createPages } from './pages.js';

export async function startPreview(preview) {
  const { host, ports } = preview.settings;
  const server = {
    port: ports.preview,
    enhanceMiddleware: bundler => createPages(preview).use(bundler),
  };
  await Metro.runServer(browserMetroConfig({ server }), { host });
  const url = `http://${host}:${ports.preview}`;
  // Built now, so that the page works as soon as its address is printed.
  await fetch(
    `${url}/dev/browser/index.bundle?platform=web&dev=true&lazy=false`,
    { method: 'HEAD' },
  );
  return url;
}
