import Config from 'react-native-config';

const NAMES = {
  apiKey: 'FIREBASE_API_KEY',
  projectId: 'FIREBASE_PROJECT_ID',
  functionsUrl: 'FUNCTIONS_URL',
};

export function readSettings() {
  const valueOf = name => Config[name]?.trim().replace(/\/+$/, '');
  const missing = Object.values(NAMES).filter(name => !valueOf(name));
  if (missing.length > 0) {
    throw new Error(`Missing settings: ${missing.join(', ')}`);
  }
  return Object.fromEntries(
    Object.entries(NAMES).map(([key, name]) => [key, valueOf(name)]),
  );
}
