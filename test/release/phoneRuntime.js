// What code can count on under React Native 0.86 and its Hermes. Revise it on an upgrade.

const words = text => new Set(text.trim().split(/\s+/));

const HERMES_GLOBALS = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean
  DataView Date Error EvalError Float32Array Float64Array Function HermesInternal
  Infinity Int16Array Int32Array Int8Array Intl JSON Map Math NaN Number Object
  Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol
  SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite
  isNaN parseFloat parseInt undefined unescape
`);

const REACT_NATIVE_GLOBALS = words(`
  AbortController AbortSignal Blob ErrorUtils File FileReader FormData Headers
  Request Response URL URLSearchParams WebSocket XMLHttpRequest
  cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch global navigator performance process queueMicrotask
  requestAnimationFrame requestIdleCallback self setImmediate setInterval
  setTimeout window
`);

const METRO_GLOBALS = words('__d __r');

const MISSING_STATICS = words(`
  AbortSignal.abort AbortSignal.any AbortSignal.timeout Array.fromAsync
  Error.isError Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale
  Intl.PluralRules Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf
  Map.groupBy Math.sumPrecise Object.groupBy RegExp.escape URL.canParse URL.parse
  Uint8Array.fromBase64 Uint8Array.fromHex
`);

const MISSING_METHODS = words('getOrInsert getOrInsertComputed toSorted');

export const hasGlobal = name =>
  [HERMES_GLOBALS, REACT_NATIVE_GLOBALS, METRO_GLOBALS].some(names =>
    names.has(name),
  );

export const hasMember = name =>
  !MISSING_STATICS.has(name) && !MISSING_METHODS.has(name);
