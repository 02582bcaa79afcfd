import { createHash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

/** A JSON answer, serialised and compressed once for every request that follows. */
export interface EncodedJson {
  identity: Buffer;
  gzip: Buffer;
  br: Buffer;
  etag: string;
}

export function encodeJson(value: unknown): EncodedJson {
  const identity = Buffer.from(JSON.stringify(value));
  return {
    identity,
    gzip: gzipSync(identity),
    br: brotliCompressSync(identity, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
    etag: `W/"${createHash('sha1').update(identity).digest('base64url')}"`,
  };
}

export const sizeOf = ({ identity, gzip, br }: EncodedJson): number =>
  identity.length + gzip.length + br.length;

export function sendEncoded(request: Request, response: Response, body: EncodedJson): void {
  response.setHeader('ETag', body.etag);
  response.setHeader('Cache-Control', 'no-cache');
  response.setHeader('Vary', 'Accept-Encoding');
  if (request.fresh) {
    response.status(304).end();
    return;
  }
  const encoding = request.acceptsEncodings('br', 'gzip');
  const bytes = encoding === 'br' || encoding === 'gzip' ? body[encoding] : body.identity;
  if (bytes !== body.identity) {
    response.setHeader('Content-Encoding', String(encoding));
  }
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', bytes.length);
  response.end(bytes);
}
