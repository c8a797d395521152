import type { Role, User, UserUpdate } from '@jianglin/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { v7 as createId } from 'uuid';

import type {
  Context,
  QueryContext,
  RequestContext,
  Serializable,
  UserContext,
} from '../core/context';
import { createDefaultDisplayName, selectDisplayName } from '../core/displayName';
import { precompileQuery } from '../db/precompiledQuery';
import { replacePhotos } from '../uploads/attachments';

/** Returns the id of the number's account, with its row locked. */
export async function findOrCreateUser(
  { db, now, language }: Omit<RequestContext, 'ports'>,
  phone: string,
): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({
      id: createId(),
      phone,
      language,
      displayName: createDefaultDisplayName(language),
      createdAt: now,
    })
    .onConflict((conflict) =>
      conflict.column('phone').where('phone', 'is not', null).doUpdateSet({ language }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

const userQuery = precompileQuery(({ db, language, userId }: QueryContext) => {
  const workerProfile = db.selectFrom('workerProfiles').selectAll().where('userId', '=', userId);
  return db
    .selectFrom('users')
    .select(['id', 'phone', 'roles', 'avatarUrl', 'language', 'notificationSettings'])
    .select(['createdAt', 'deletedAt', selectDisplayName('users', language).as('displayName')])
    .select(jsonObjectFrom(workerProfile).as('worker'))
    .where('id', '=', userId);
});

export function getUser(context: RequestContext, userId: string): Promise<Serializable<User>> {
  return userQuery.executeTakeFirstOrThrow({ ...context, userId });
}

export async function updateUser(
  context: UserContext,
  update: UserUpdate,
): Promise<Serializable<User>> {
  const { db, userId } = context;
  if (update.avatarUrl !== undefined) {
    await replacePhotos(context, { purpose: 'avatar', subjectId: userId, fieldName: 'avatarUrl' }, [
      update.avatarUrl,
    ]);
  }
  await db
    .updateTable('users')
    .set({ ...update, hasCustomName: sql`has_custom_name or ${update.displayName !== undefined}` })
    .where('id', '=', userId)
    .execute();
  return getUser(context, userId);
}

export async function grantRole(
  { db }: Pick<Context, 'db'>,
  userId: string,
  role: Role,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ roles: sql`array_append(roles, ${role})` })
    .where('id', '=', userId)
    .where(sql<boolean>`${role} <> all(roles)`)
    .execute();
}
