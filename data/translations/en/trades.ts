import type { trades as zh } from '../zh/trades';

export const trades: typeof zh = {};
