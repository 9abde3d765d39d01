import which from 'which';

export const launchOptions = () => ({
  executablePath:
    process.env.CHROMIUM_PATH ??
    which.sync('chromium-browser', { nothrow: true }) ??
    which.sync('chromium'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Sao_Paulo',
  permissions: ['clipboard-read', 'clipboard-write'],
};
