import { z } from 'zod';

/**
 * Creates an object schema that never fails. Each field of `shape` must have a `.catch()` default;
 * a value that is not an object gets all of them.
 */
export function createLenientObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodCatch<z.ZodObject<Shape>> {
  const schema: z.ZodObject<Shape> = z.object(shape);
  return schema.catch(() => schema.parse({}));
}
