import { createTemplateDatabase } from '../../support/templateDatabase';
import { buildWebApp } from './webApp';

export default async function setUpBrowserTests() {
  await buildWebApp();
  return createTemplateDatabase();
}
