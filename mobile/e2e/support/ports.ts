export const PORT = Number(process.env.E2E_PORT ?? 4391);

/** A second backend reads the test wiki, so that the first always serves the starter decks. */
export const WIKI_BACKEND_PORT = PORT + 1;

export const addressOf = (port: number) => `http://127.0.0.1:${port}`;
