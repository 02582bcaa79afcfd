import { z } from 'zod';
import type { Params, Site, WikiClient } from './wiki-client';
import { WikiError } from './wiki-error';

export const MAX_BATCH = 50;
const MAX_CONTINUATIONS = 20;

const renameSchema = z.object({
  from: z.string(),
  to: z.string(),
  tofragment: z.string().optional(),
});

const replySchema = z.object({
  continue: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  query: z
    .object({
      normalized: z.array(renameSchema).default([]),
      redirects: z.array(renameSchema).default([]),
      pages: z.array(z.looseObject({ title: z.string() })).default([]),
    })
    .prefault({}),
});

export function inBatches<T>(items: Iterable<T>, size = MAX_BATCH): T[][] {
  const distinct = [...new Set(items)];
  return Array.from({ length: Math.ceil(distinct.length / size) }, (_, batch) =>
    distinct.slice(batch * size, (batch + 1) * size),
  );
}

export function parseReply<T>(site: Site, schema: z.ZodType<T>, reply: unknown): T {
  const parsed = schema.safeParse(reply);
  if (!parsed.success) {
    const where = parsed.error.issues[0]?.path.join('.');
    throw new WikiError(`The reply from ${site} has an unexpected shape at "${where}"`);
  }
  return parsed.data;
}

/** Runs a query to its end. Pages arrive in parts, which are merged. */
export async function queryPages<Page>(
  client: WikiClient,
  site: Site,
  params: Params,
  pageSchema: z.ZodType<Page>,
) {
  const parts = new Map<string, object>();
  const renames = new Map<string, z.infer<typeof renameSchema>>();
  let position: Params | undefined = {};
  for (let calls = 0; position; calls++) {
    if (calls > MAX_CONTINUATIONS) {
      throw new WikiError(`A query to ${site} did not end after ${calls} calls`);
    }
    const json = await client.call(site, { action: 'query', ...params, ...position });
    const reply: z.infer<typeof replySchema> = parseReply(site, replySchema, json);
    for (const rename of [...reply.query.normalized, ...reply.query.redirects]) {
      renames.set(rename.from, rename);
    }
    for (const page of reply.query.pages) {
      parts.set(page.title, { ...page, ...parts.get(page.title) });
    }
    // `iistart` only leads on to a file's older versions.
    position = reply.continue && !('iistart' in reply.continue) ? reply.continue : undefined;
  }
  const pages = new Map(
    [...parts].map(([title, page]) => [title, parseReply(site, pageSchema, page)]),
  );
  return { pages, renames };
}

// A bar would split the list, and a title with # names only a part of a page.
const isWholePageTitle = (title: string) => /^[^|#<>[\]{}\p{Cc}]{1,255}$/u.test(title);

/** The page for each title asked for, after redirects. A redirect into a section finds nothing. */
export async function queryTitles<Page>(
  client: WikiClient,
  site: Site,
  titles: readonly string[],
  params: Params,
  pageSchema: z.ZodType<Page>,
  batchSize = MAX_BATCH,
): Promise<Map<string, Page>> {
  const found = await Promise.all(
    inBatches(titles.filter(isWholePageTitle), batchSize).map(async batch => {
      const batchParams = { ...params, redirects: 1, titles: batch.join('|') };
      const { pages, renames } = await queryPages(client, site, batchParams, pageSchema);
      return batch.flatMap(asked => {
        let title = asked;
        for (let hop = 0; hop < renames.size && renames.has(title); hop++) {
          const rename = renames.get(title);
          title = rename && !rename.tofragment ? rename.to : '';
        }
        const page = pages.get(title);
        return page ? [[asked, page] as const] : [];
      });
    }),
  );
  return new Map(found.flat());
}
