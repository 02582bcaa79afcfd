// Hermes, Node and browsers all have it, but the ES libraries don't declare it.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
