import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { secrets } from '../database/schema';

/** The first instance to start makes the secret, and every later one gets the same. */
export async function storedSigningSecret({ orm }: Database): Promise<string> {
  const [secret] = await orm
    .insert(secrets)
    .values({ name: 'jwt', value: randomBytes(48).toString('base64url') })
    // An update that changes nothing, so that the row comes back in either case.
    .onConflictDoUpdate({ target: secrets.name, set: { value: sql`${secrets.value}` } })
    .returning();
  if (!secret) {
    throw new Error('The database kept no signing secret');
  }
  return secret.value;
}
