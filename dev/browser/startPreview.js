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
  return `http://${host}:${ports.preview}`;
}
