// Session tokens in the keychain: the signed-in user's, and those still to be ended at the server.
import type { Secrets } from '../../services/secrets/types';

const LEFT_KEY = 'sessions-left';
const keyOf = (userId: string) => `session.${userId}`;

export function createTokens(secrets: Secrets) {
  let cached: { userId: string; token: string } | null = null;

  async function reread(userId: string): Promise<string | null> {
    const token = await secrets.get(keyOf(userId));
    cached = token ? { userId, token } : null;
    return token;
  }

  const left = async () => (await secrets.get(LEFT_KEY))?.split(' ').filter(Boolean) ?? [];

  return {
    read: async (userId: string) => (cached?.userId === userId ? cached.token : reread(userId)),
    /** Another browser tab may have signed in again since the token was cached. */
    reread,
    async save(userId: string, token: string) {
      await secrets.set(keyOf(userId), token);
      cached = { userId, token };
    },
    async remove(userId: string) {
      cached = null;
      await secrets.remove(keyOf(userId));
    },
    /** Tokens of sessions that the user left while the server was out of reach. */
    left,
    addLeft: async (token: string) => secrets.set(LEFT_KEY, [...(await left()), token].join(' ')),
    async removeLeft(token: string) {
      const others = (await left()).filter((other) => other !== token);
      await (others.length > 0 ? secrets.set(LEFT_KEY, others.join(' ')) : secrets.remove(LEFT_KEY));
    },
  };
}
