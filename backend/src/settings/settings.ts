import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { StartupError } from '../common/startup-error';
import { environmentSchema } from './settings.schema';

export type Environment = Record<string, string | undefined>;

/** The validated settings. A class, so that it can be injected by type. URLs have no final slash. */
export abstract class Settings {
  abstract readonly port: number;
  abstract readonly host: string;
  /** An absolute path. */
  abstract readonly dataDir: string;
  abstract readonly databaseUrl?: string;
  abstract readonly jwtSecret?: string;
  abstract readonly valhallaUrl?: string;
  abstract readonly mapboxToken?: string;
  abstract readonly mapStyleUrl?: string;
  abstract readonly wikivoyageUrl: string;
  abstract readonly wikipediaUrl: string;
  abstract readonly wikidataUrl: string;
  abstract readonly operatorContact?: string;
  abstract readonly trustedProxies: string[];
  abstract readonly requestsPerMinute: number;
  abstract readonly signInsPerMinute: number;
  abstract readonly offline: boolean;
}

/** A blank value counts as unset. The error never repeats a value, which may be a secret. */
export function parseSettings(environment: Environment): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new StartupError(`Bad setting ${[...new Set(faults)].join('; ')}`);
  }
  return parsed.data;
}

/** Reads the environment, over the `.env` file of the working folder. */
export function loadSettings(): Settings {
  // TextDecoder drops the byte-order mark that some editors write.
  const file = existsSync('.env') ? parseEnv(new TextDecoder().decode(readFileSync('.env'))) : {};
  return parseSettings({ ...file, ...process.env });
}
