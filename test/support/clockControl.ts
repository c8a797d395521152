import type { TestServer } from './testServer';

export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

const CHINA_DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Shanghai' });

/** Returns China's date, `dayOffset` days from the server's today, as YYYY-MM-DD. */
export function getServerDate({ clock }: TestServer, dayOffset = 0) {
  return CHINA_DATE_FORMAT.format(clock.getNow().getTime() + dayOffset * DAY_SECONDS * 1000);
}

/** Moves the clock to tomorrow's `time` (HH:MM) in China, and returns that date. */
export async function advanceToChinaTime(server: TestServer, time: string) {
  const date = getServerDate(server, 1);
  const targetMs = Date.parse(`${date}T${time}:00+08:00`);
  await server.advanceClock((targetMs - server.clock.getNow().getTime()) / 1000);
  return date;
}
