import { randomInt } from 'node:crypto';

import type { Language, LocalizedText } from '@jianglin/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Operand } from '../db/precompiledQuery';

const FORMER_USER: LocalizedText = { zh: '已注销用户', en: 'Former user' };
const DEFAULT_NAME_PREFIX: LocalizedText = { zh: '邻居', en: 'Neighbour ' };
/** Consonants only, so that a suffix spells no word. */
const SUFFIX_LETTERS = 'CDFGHKLPQRTVWXYZ';
const HAN_NAME =
  /^(欧阳|司马|上官|诸葛|东方|皇甫|尉迟|公孙|慕容|司徒|令狐|夏侯|\p{Script=Han})\p{Script=Han}{1,2}$/u;

export function createDefaultDisplayName(language: Language): string {
  const letters = Array.from({ length: 3 }, () => SUFFIX_LETTERS[randomInt(SUFFIX_LETTERS.length)]);
  return DEFAULT_NAME_PREFIX[language] + letters.join('');
}

/** Returns how a customer addresses the worker: 王建国 is 王师傅, and 艾力·买买提 is 艾力师傅. */
export function createWorkerDisplayName(realName: string): string {
  const shortName = HAN_NAME.exec(realName)?.[1] ?? realName.replace(/(?<=.)[·•・.\s].*$/su, '');
  return /\p{Script=Han}/u.test(shortName) ? `${shortName}师傅` : shortName;
}

/** The display name in `usersTable`, or "Former user" for a deleted account. */
export function selectDisplayName(
  usersTable: string,
  language: Operand<Language>,
): RawBuilder<string> {
  const formerUserName = sql`${sql.lit(JSON.stringify(FORMER_USER))}::jsonb ->> ${language}::text`;
  return sql`coalesce(${sql.table(usersTable)}.display_name, ${formerUserName})`;
}
