// The sync task on a real device.
export const sync = {
  start() {},
  /** Hears that the server changed something of the user's that is fetched by its own route. */
  onTouched(_subject: 'entitlement' | 'tickets', _listener: () => void): () => void {
    return () => {};
  },
};
