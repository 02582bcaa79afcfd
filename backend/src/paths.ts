import { fileURLToPath } from 'node:url';

// This file and every chunk of the bundle lie one folder below backend/, so these hold for both.
const besideBackend = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

export const MIGRATIONS_FOLDER = besideBackend('../drizzle');
export const PREVIEW_FOLDER = besideBackend('../../mobile/dist');
