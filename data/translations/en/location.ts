import type { location as zh } from '../zh/location';

export const location: typeof zh = {};
