// What libraries name that a phone lacks, and why each does no harm. Read the code before adding one.
const BY_PACKAGE = {
  // Buffer serves gRPC; the rest serve the disk cache and data bundles, which Alinha does not use.
  '@firebase/firestore':
    'Buffer IDBKeyRange ReadableStream TextDecoder indexedDB',
  // Web push and streamed replies.
  '@firebase/functions': 'Notification ReadableStream TextDecoder',
  // In generateSHA256Hash, which nothing calls.
  '@firebase/util': 'crypto',
  // Checked for first.
  '@firebase/webchannel-wrapper': 'Image',
  // It sets this itself.
  '@react-navigation/native': 'REACT_NAVIGATION_DEVTOOLS',
  // Its plurals fall back to "one" for 1 and "other" for the rest, and no text uses its formatters.
  i18next:
    'Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat',
  // Firebase calls it only where IndexedDB exists.
  idb: 'DOMException IDBCursor IDBDatabase IDBIndex IDBObjectStore IDBRequest IDBTransaction indexedDB',
  // Checked for first.
  re2js: 'TextDecoder',
  // Its unused VirtualView, a browser branch, and a global that its native side sets.
  'react-native':
    'VirtualViewMode VirtualViewRenderState document nativeFabricUIManager',
  // Test helpers and browser sensors.
  'react-native-reanimated': 'jest location',
};

export function isHarmless(file, name) {
  const [, library] = file.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/) ?? [];
  return BY_PACKAGE[library]?.split(' ').includes(name) ?? false;
}
