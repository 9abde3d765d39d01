import { z } from 'zod';
import { day, id, time } from './fields.js';

const amount = z.number().nonnegative();

export const usage = z
  .object({
    lineId: id,
    cycleStart: day,
    measuredAt: time,
    days: z
      .array(z.object({ date: day, dataMb: amount, voiceMin: amount }))
      .max(31),
  })
  .describe('One line\'s cycle so far. The id is "<lineId>:<cycleStart>".');
