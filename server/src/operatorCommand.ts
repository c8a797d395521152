import { parseMobileNumber } from '@jianglin/contract';

import { grantOperatorRole, revokeOperatorRole } from './accounts/operatorRole';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import {
  databaseEnvironmentSchema,
  exitOnUnusableSetting,
  readEnvironment,
} from './production/configuration';

const [action, ...phoneParts] = process.argv.slice(2);
const phone = parseMobileNumber(phoneParts.join(''));
if (!phone || (action !== 'grant' && action !== 'revoke')) {
  console.error('Usage: npm run operator -- grant|revoke <mainland China mobile number>');
  process.exit(2);
}

const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema);
await migrateDatabase(DATABASE_URL).catch((error) => exitOnUnusableSetting('DATABASE_URL', error));
const db = createDatabase(DATABASE_URL, console.error);
if (action === 'grant') {
  await grantOperatorRole(db, phone);
  console.log(`${phone} is an operator.`);
} else if (await revokeOperatorRole(db, phone)) {
  console.log(`${phone} is no longer an operator, and is signed out.`);
} else {
  console.error(`${phone} is not an operator.`);
  process.exitCode = 1;
}
await db.destroy();
