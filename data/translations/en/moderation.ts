import type { moderation as zh } from '../zh/moderation';

export const moderation: typeof zh = {};
