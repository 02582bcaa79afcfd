import { isIP } from 'node:net';
import path from 'node:path';
import { z } from 'zod';
import { isLoopback } from '../http/loopback';

const wholeNumber = (min: number, max: number) => {
  const error = `expected a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const webUrl = z.url({ protocol: /^https?$/, error: 'expected an http or https address' });
const baseUrl = webUrl.transform(url => url.replace(/\/+$/, ''));

const isProxyRange = (entry: string) =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(entry) ||
  isIP(entry) !== 0 ||
  // To trust every address would let any client choose its own rate-limit key.
  (z.union([z.cidrv4(), z.cidrv6()]).safeParse(entry).success && !entry.endsWith('/0'));

function isLocalDatabase(url: string): boolean {
  const { hostname, searchParams } = new URL(url);
  const host = searchParams.get('host') ?? decodeURIComponent(hostname);
  return host === '' || host.startsWith('/') || isLoopback(host);
}

/** Every setting, under its name in the environment. `.env.example` describes them. */
export const environmentSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3001),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z
      .url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// address' })
      .optional(),
    JWT_SECRET: z.string().min(32, 'expected at least 32 characters').optional(),
    VALHALLA_URL: baseUrl.optional(),
    MAPBOX_TOKEN: z
      .string()
      .regex(/^pk\.[\w.-]+$/, 'expected a public token (pk.…), as it is handed to every phone')
      .optional(),
    MAP_STYLE_URL: webUrl.optional(),
    WIKIVOYAGE_URL: baseUrl.default('https://en.wikivoyage.org'),
    WIKIPEDIA_URL: baseUrl.default('https://en.wikipedia.org'),
    WIKIDATA_URL: baseUrl.default('https://www.wikidata.org'),
    OPERATOR_CONTACT: z
      .string()
      .regex(/^[ -~]+$/, 'expected an email or web address in plain ASCII')
      .optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform(list => list.split(/[\s,]+/).filter(Boolean))
      .refine(list => list.every(isProxyRange), 'expected addresses or ranges like 10.0.0.0/8')
      .default([]),
    REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(6000),
    SIGN_INS_PER_MINUTE: wholeNumber(1, 1e9).default(120),
    OFFLINE: z.stringbool({ error: 'expected 1 or 0' }).default(false),
  })
  .transform((env, context) => {
    if (env.OFFLINE && env.DATABASE_URL && !isLocalDatabase(env.DATABASE_URL)) {
      context.addIssue({
        code: 'custom',
        path: ['DATABASE_URL'],
        message: 'expected a database on this machine, as OFFLINE is set',
      });
    }
    return {
      port: env.PORT,
      host: env.HOST,
      dataDir: path.resolve(env.DATA_DIR),
      databaseUrl: env.DATABASE_URL,
      jwtSecret: env.JWT_SECRET,
      valhallaUrl: env.VALHALLA_URL,
      mapboxToken: env.MAPBOX_TOKEN,
      mapStyleUrl: env.MAP_STYLE_URL,
      wikivoyageUrl: env.WIKIVOYAGE_URL,
      wikipediaUrl: env.WIKIPEDIA_URL,
      wikidataUrl: env.WIKIDATA_URL,
      operatorContact: env.OPERATOR_CONTACT,
      trustedProxies: env.TRUSTED_PROXIES,
      requestsPerMinute: env.REQUESTS_PER_MINUTE,
      signInsPerMinute: env.SIGN_INS_PER_MINUTE,
      offline: env.OFFLINE,
    };
  });
