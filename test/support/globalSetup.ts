export { createTemplateDatabase as default } from './templateDatabase';
