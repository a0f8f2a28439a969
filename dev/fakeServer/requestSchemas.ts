import { z } from 'zod';

import { LOCK_KINDS, POWER_ACTIONS } from '../../src/domain/computer';

const computerIds = z.array(z.string()).min(1);

export const sessionBodySchema = z.object({ username: z.string(), password: z.string() });
export const lockBodySchema = z.object({
  lock: z.enum(LOCK_KINDS),
  enabled: z.boolean(),
  computerIds,
});
export const powerBodySchema = z.object({ action: z.enum(POWER_ACTIONS), computerIds });
