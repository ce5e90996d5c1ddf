// Sets Date.now() alone, which is all that the app and notifee read. A whole fake Date slows a simulated year.
const realNow = Date.now;

export function setNow(instant: number): void {
  Date.now = () => instant;
}

export function restoreNow(): void {
  Date.now = realNow;
}
