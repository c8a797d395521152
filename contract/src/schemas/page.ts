import { z } from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });
export type PageQuery = z.output<typeof pageQuerySchema>;

export const LIST_TABS = ['active', 'completed', 'cancelled'] as const;
export type ListTab = (typeof LIST_TABS)[number];

export const tabQuerySchema = pageQuerySchema.extend({ tab: z.enum(LIST_TABS).optional() });
export type TabQuery = z.output<typeof tabQuerySchema>;
