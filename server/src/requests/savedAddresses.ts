import { LIMITS, type Page, type SavedAddress, type SavedAddressInput } from '@jianglin/contract';
import { v7 as createId } from 'uuid';

import type { UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';

const ADDRESS_COLUMNS = ['id', 'label', 'addressLine', 'district', 'lat', 'lng'] as const;

export async function listAddresses({ db, userId }: UserContext): Promise<Page<SavedAddress>> {
  const items = await db
    .selectFrom('savedAddresses')
    .select(ADDRESS_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('lastUsedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return { items, nextCursor: null };
}

/** Saving an address that is already saved updates it. */
export async function createAddress(
  context: UserContext,
  input: SavedAddressInput,
): Promise<SavedAddress> {
  const { db, now, userId } = context;
  const { items } = await listAddresses(context);
  const existing = items.find(
    ({ addressLine, district }) => addressLine === input.addressLine && district === input.district,
  );
  if (existing)
    return updateAddress(context, existing.id, { ...input, label: input.label ?? existing.label });
  if (items.length >= LIMITS.savedAddressCount) throw new ApiError('saved_address_limit');
  return db
    .insertInto('savedAddresses')
    .values({ ...input, id: createId(), userId, lastUsedAt: now })
    .returning(ADDRESS_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateAddress(
  { db, now, userId }: UserContext,
  addressId: string,
  input: SavedAddressInput,
): Promise<SavedAddress> {
  return db
    .updateTable('savedAddresses')
    .set({ ...input, lastUsedAt: now })
    .where('id', '=', addressId)
    .where('userId', '=', userId)
    .returning(ADDRESS_COLUMNS)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function deleteAddress({ db, userId }: UserContext, addressId: string): Promise<void> {
  await db
    .deleteFrom('savedAddresses')
    .where('id', '=', addressId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Moves the matching saved address, if there is one, to the top of the list. */
export async function markAddressUsed(
  { db, now, userId }: UserContext,
  { addressLine, district }: Pick<SavedAddress, 'addressLine' | 'district'>,
): Promise<void> {
  await db
    .updateTable('savedAddresses')
    .set({ lastUsedAt: now })
    .where('userId', '=', userId)
    .where('addressLine', '=', addressLine)
    .where('district', '=', district)
    .execute();
}
