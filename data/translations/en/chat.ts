import type { chat as zh } from '../zh/chat';

export const chat: typeof zh = {};
