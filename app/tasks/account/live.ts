// The account task on a real device.
export const account = { start() {} };
