import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** Photos and map tiles come straight from their hosts, or from this machine in development. */
const CONTENT_HOSTS = [
  "'self'",
  'data:',
  'blob:',
  'https:',
  'http://127.0.0.1:*',
  'http://localhost:*',
];

/** For the preview and the API's docs, in place of `apiHeaders`' stricter policy. */
export const pageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      imgSrc: CONTENT_HOSTS,
      connectSrc: CONTENT_HOSTS,
      fontSrc: ["'self'", 'data:'],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      workerSrc: ["'self'", 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  // Mapbox checks a token's URL restrictions against the referrer.
  referrerPolicy: { policy: 'strict-origin' },
  // Both make browsers log errors on plain HTTP, as when a phone opens the preview over Wi-Fi.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
});

const API_HEADERS = new Map([
  ['Content-Security-Policy', "default-src 'none'"],
  ['Strict-Transport-Security', 'max-age=31536000'],
  ['X-Content-Type-Options', 'nosniff'],
  ['X-Frame-Options', 'DENY'],
]);

/** For every answer. The rest of helmet's headers mean nothing on JSON, and slow each deck down. */
export const apiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeaders(API_HEADERS);
  next();
};
