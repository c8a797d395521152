import type { notifications as zh } from '../zh/notifications';

export const notifications: typeof zh = {};
