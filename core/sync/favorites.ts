// What a favorite is, and the key that makes the same ayah or dhikr one favorite on every device.
export type FavoriteKind = 'ayah' | 'dhikr';

export interface FavoriteTarget {
  kind: FavoriteKind;
  /** "2:255", or a dhikr's id. */
  ref: string;
}

/** The part of a favorite that is stored under its key. The id is only a label. */
export interface FavoriteValue {
  id: string;
  createdAt: number;
}

export type Favorite = FavoriteTarget & FavoriteValue;

export function favoriteKey({ kind, ref }: FavoriteTarget): string {
  return `${kind}:${ref}`;
}

export function favoriteTarget(key: string): FavoriteTarget {
  const colon = key.indexOf(':');
  return { kind: key.slice(0, colon) as FavoriteKind, ref: key.slice(colon + 1) };
}
