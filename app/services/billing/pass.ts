// This device's Pro pass and its random install id, both kept in the keychain.
import type { Api } from '../api/client';
import type { Secrets } from '../secrets/types';

const PASS_KEY = 'pro.pass';
const INSTALL_KEY = 'pro.install';

export function createPass(api: Pick<Api, 'setPass'>, secrets: Secrets, newId: () => string) {
  let current: string | null = null;
  let installId: string | null = null;

  function send(pass: string | null): void {
    current = pass;
    api.setPass(pass);
  }

  return {
    /** Reads it each time, since another browser tab may have bought Pro. Tells whether there is one. */
    async load(): Promise<boolean> {
      send((await secrets.get(PASS_KEY)) ?? current);
      return current !== null;
    },
    send,
    save: (pass: string) => secrets.set(PASS_KEY, pass),
    async installId(): Promise<string> {
      installId ??= await secrets.get(INSTALL_KEY);
      if (!installId) await secrets.set(INSTALL_KEY, (installId = newId()));
      return installId;
    },
  };
}

export type Pass = ReturnType<typeof createPass>;
