import { z } from 'zod';

// The page's content policy forbids eval, which zod would otherwise try as it builds its schemas.
z.config({ jitless: true });
