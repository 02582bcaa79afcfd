// What a phone's JavaScript has and lacks. Read from Hermes' lib/VM/JSLib and lib/InternalJavaScript,
// and from React Native's Libraries/Core and src/private/setup.

/** The lists hold for this release. The check refuses another, so that an upgrade rereads them. */
export const HERMES_VERSION = '250829098.0.17';

const names = (text: string) => new Set(text.trim().split(/\s+/));

/** Any other global is missing. */
export const GLOBALS = names(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array Int8Array
  Intl JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set
  String Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI decodeURIComponent encodeURI
  encodeURIComponent escape eval globalThis isFinite isNaN parseFloat parseInt undefined unescape

  AbortController AbortSignal Blob Event EventTarget File FileReader FormData HTMLElement Headers
  Request Response URL URLSearchParams WebSocket XMLHttpRequest cancelAnimationFrame
  cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch global
  nativeFabricUIManager navigator performance queueMicrotask regeneratorRuntime requestAnimationFrame
  requestIdleCallback self setImmediate setInterval setTimeout window

  __d __r
`);

/** Libraries keep their own state on the global object, so only these count when read from it. */
export const MISSING_ON_GLOBAL_OBJECT = names(`
  Atomics DOMException FinalizationRegistry Iterator ReadableStream SharedArrayBuffer TextDecoder
  WebAssembly crypto localStorage structuredClone
`);

export const MISSING_MEMBERS = names(`
  AbortSignal.abort AbortSignal.any AbortSignal.timeout Array.fromAsync Intl.DisplayNames
  Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat
  Intl.Segmenter Intl.supportedValuesOf JSON.isRawJSON JSON.rawJSON Map.groupBy Math.f16round
  Math.sumPrecise Object.groupBy RegExp.escape Response.json Symbol.asyncDispose Symbol.dispose
  URL.canParse URL.parse Uint8Array.fromBase64 Uint8Array.fromHex navigator.clipboard
  navigator.geolocation navigator.language navigator.onLine
`);

/** A bundle has no types, so these are known by name, whatever they are called on. */
export const MISSING_METHODS = names(`
  formatRange formatRangeToParts getOrInsert getOrInsertComputed setFromBase64 setFromHex
  throwIfAborted toBase64 toSorted transferToFixedLength
`);

/** Arrays have most of these, so they count only straight after a call that makes an iterator. */
export const MISSING_ITERATOR_METHODS = names(
  'drop every filter find flatMap forEach map reduce some take toArray',
);
export const ITERATOR_MAKERS = names('entries keys matchAll values');
