// The time that Pro is judged by on a device, whose own clock may be wrong or set back.
export interface TrustedTime {
  /** The latest time known to have passed. Only the server can lower it. */
  mark: number;
  /** How far the device's clock ran ahead of the server's, so that a fast clock locks no payer out. */
  aheadMs: number;
}

export function trustedNow({ mark, aheadMs }: TrustedTime, deviceNow: number): number {
  return Math.max(mark, deviceNow - aheadMs);
}

/** `counted` is an earlier mark plus monotonic time, so the mark moves on even while the date is held back. */
export function advanced(time: TrustedTime, deviceNow: number, counted: number): TrustedTime {
  return { ...time, mark: Math.max(counted, trustedNow(time, deviceNow)) };
}

export function fromServer(serverNow: number, deviceNow: number): TrustedTime {
  return { mark: serverNow, aheadMs: Math.max(0, deviceNow - serverNow) };
}
