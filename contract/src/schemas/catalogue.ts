import { z } from 'zod';

import { districtField, idField, tradeIdField } from '../fields/common';
import { createTextField } from '../fields/text';
import { LIMITS } from '../limits';

const nameShape = {
  name: z.string(),
  nameEn: z.string(),
  /** Toneless syllables of `name`, separated by spaces. */
  pinyin: z.string(),
};

export const tradeSchema = z.object({
  id: idField,
  groupId: idField,
  /** A stable identifier of a built-in trade; null for one that an operator added. */
  key: z.string().nullable(),
  ...nameShape,
  active: z.boolean(),
  isCatchAll: z.boolean(),
});
export type Trade = z.output<typeof tradeSchema>;

const tradeGroupSchema = z.object({
  id: idField,
  key: z.string(),
  ...nameShape,
  sortOrder: z.int(),
  trades: z.array(tradeSchema),
  /** Hidden from posting, and listed so that existing records can show their trade. */
  inactiveTrades: z.array(tradeSchema),
});
export type TradeGroup = z.output<typeof tradeGroupSchema>;

export const catalogueSchema = z.object({ groups: z.array(tradeGroupSchema) });
export type Catalogue = z.output<typeof catalogueSchema>;

const tradeNameField = createTextField(LIMITS.tradeNameLength);

export const tradeInputSchema = z.object({
  groupId: idField,
  name: tradeNameField,
  nameEn: tradeNameField,
});
export type TradeInput = z.output<typeof tradeInputSchema>;

export const tradeUpdateSchema = z
  .object({ name: tradeNameField, nameEn: tradeNameField, active: z.boolean() })
  .partial();
export type TradeUpdate = z.output<typeof tradeUpdateSchema>;

export const priceGuideQuerySchema = z.object({ tradeId: tradeIdField, district: districtField });
export type PriceGuideQuery = z.output<typeof priceGuideQuerySchema>;

export const priceGuideSchema = z.object({
  /** The interquartile range of recent final prices; null while there are too few orders. */
  range: z.object({ lowCny: z.int(), highCny: z.int(), orderCount: z.int() }).nullable(),
});
export type PriceGuide = z.output<typeof priceGuideSchema>;
