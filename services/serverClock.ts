let offsetMs = 0;

export function syncServerClock(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
}

/** Returns the server's time as of its last response; the device's time before the first one. */
export function getServerNow(): Date {
  return new Date(Date.now() + offsetMs);
}
