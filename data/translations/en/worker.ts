import type { worker as zh } from '../zh/worker';

export const worker: typeof zh = {};
