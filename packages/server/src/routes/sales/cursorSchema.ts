import { z } from 'zod';

/** Reads the `nextCursor` that `fetchPage` writes. */
export const cursorSchema = z
  .string()
  .regex(/^\d{1,13}_/)
  .transform(cursor => {
    const [epochMs, id] = cursor.split('_');
    return { time: new Date(Number(epochMs)), id };
  })
  .pipe(z.object({ time: z.date(), id: z.uuid() }));
