import path from 'node:path';
import express from 'express';
import { PREVIEW_FOLDER } from '../paths';
import { pageHeaders } from './security-headers';

/** `/`, or a file beside it. Other paths are the API's, and must not cost a look at the disk. */
const TOP_LEVEL = /^\/([^/]+\.\w+)?$/;

export function servePreview(app: express.Express): void {
  // Vite names these by their content.
  const assets = path.join(PREVIEW_FOLDER, 'assets');
  app.use('/assets', pageHeaders, express.static(assets, { immutable: true, maxAge: '1y' }));
  app.get(TOP_LEVEL, pageHeaders, express.static(PREVIEW_FOLDER));
}
