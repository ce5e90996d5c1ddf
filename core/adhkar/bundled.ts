// The adhkar that ship with the app. One that is said both morning and evening is written once.
import entries from './adhkar.json';
import { ADHKAR_CATEGORIES, type Dhikr } from './dhikr';

export const BUNDLED_ADHKAR: readonly Dhikr[] = ADHKAR_CATEGORIES.flatMap((category) =>
  entries
    .filter(({ categories }) => categories.includes(category))
    .map(({ name, categories, ...content }) => ({
      id: `${category}-${name}`,
      category,
      ...content,
      retired: false,
    })),
);
