// The bundled adhkar, their Quran passages, and changes laid over them.
import { createHash } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { dhikrDraftSchema, dhikrIdSchema } from '../api/adhkar';
import plain from '../quran/data/plain.json';
import uthmani from '../quran/data/uthmani.json';
import { basmalaOf, bindSigns, displayAyah } from '../quran/display';
import { fold, skeleton } from '../quran/fold';
import { ayahText } from '../quran/surahs';

import { BUNDLED_ADHKAR } from './bundled';
import { applyChanges, type Dhikr, labelsOf } from './dhikr';
import { countingDay } from './hours';
import { dhikrParts, dhikrText, findBadReference } from './passages';

const text = (surah: number, ayah: number) => ayahText(uthmani, { surah, ayah });
const first = BUNDLED_ADHKAR[0] as Dhikr;

describe('the bundled adhkar', () => {
  it('hold both full sets and at least 30 supplications', () => {
    const count = (name: string) => BUNDLED_ADHKAR.filter(({ category }) => category === name).length;
    expect([count('morning'), count('evening')]).toEqual([24, 22]);
    expect(count('dua')).toBeGreaterThanOrEqual(30);
  });

  it('keep the ids that favorites point at', () => {
    const ids = BUNDLED_ADHKAR.map(({ id }) => dhikrIdSchema.parse(id)).sort();
    expect(new Set(ids).size).toBe(ids.length);
    // Adding a dhikr changes this digest. Renaming or removing one would break favorites: retire it instead.
    expect(createHash('sha256').update(ids.join()).digest('hex').slice(0, 16)).toBe('9aaccdde2ca82835');
  });

  it("pass the administrator's own rules, in both languages", () => {
    for (const { id, ...draft } of BUNDLED_ADHKAR) {
      expect(dhikrDraftSchema.parse(draft), id).toEqual(draft);
      expect(draft.titleEn && draft.sourceEn, id).toMatch(/^[A-Z]/);
    }
  });

  it('have vowel marks on every word', () => {
    const words = BUNDLED_ADHKAR.flatMap((dhikr) => dhikr.text.match(/[\u0621-\u0652]+/g) ?? []);
    expect(words.filter((word) => !/[\u064b-\u0652]/.test(word))).toEqual([]);
  });

  it('cut the same words out of the Uthmani text as out of the plain', () => {
    const partial = BUNDLED_ADHKAR.filter((dhikr) => dhikr.text.includes('words'));
    expect(partial).not.toEqual([]);
    for (const dhikr of partial) {
      const letters = (quran: string[][]) => skeleton(fold(dhikrText(dhikr.text, quran)));
      expect(letters(uthmani)).toBe(letters(plain));
    }
  });
});

describe('Quran passages', () => {
  it('are filled from the bundled text and set apart', () => {
    expect(dhikrParts('قبل {2:255} بعد', uthmani)).toEqual([
      { kind: 'words', text: 'قبل ' },
      { kind: 'quran', text: displayAyah(text(2, 255), 255) },
      { kind: 'words', text: ' بعد' },
    ]);
  });

  it('open with the basmala where their surah does, also when typed in Arabic digits', () => {
    const ayahs = [1, 2].map((ayah) => displayAyah(text(112, ayah), ayah)).join(' ');
    expect(dhikrText('{١١٢:١-٢}', uthmani)).toBe(`${basmalaOf(uthmani)}\n${ayahs}`);
    expect(dhikrText('{9:1}', uthmani)).toBe(displayAyah(text(9, 1), 1));
  });

  it('get no ayah number when they stop inside the ayah', () => {
    expect(dhikrText('{2:255 words 1-7}', uthmani)).toBe(
      bindSigns(text(2, 255)).split(' ').slice(0, 7).join(' '),
    );
  });

  it.each([
    '{2:287}',
    '{115:1}',
    '{2:5-3}',
    '{2:1 words 0-1}',
    '{2:2 words 3-2}',
    '{1:1 words 5-9}',
    '{1:1-2 words 1-9}',
    '{}',
    '{2:1',
    '}',
  ])('refuse %s', (reference) => {
    expect(findBadReference(`{1:1}${reference}`)).toBe(reference);
  });
});

describe('changes', () => {
  it('replace in place, and add at the end', () => {
    const added = { ...first, id: 'added' };
    const corrected = { ...first, repeat: 3 };
    const all = applyChanges(BUNDLED_ADHKAR, [added, corrected]);
    expect([all.length, all[0], all.at(-1)]).toEqual([BUNDLED_ADHKAR.length + 1, corrected, added]);
  });

  it('show Arabic labels where no English was given', () => {
    expect(labelsOf({ ...first, sourceEn: '' }, 'en')).toEqual({
      title: first.titleEn,
      source: first.source,
    });
  });
});

it('starts the morning’s counts again at midnight, and the others’ at three', () => {
  const days = (category: Dhikr['category']) =>
    [0, 2, 3].map((hour) => countingDay(category, new Date(2027, 0, 1, hour, 30).getTime()));
  expect(days('morning')).toEqual(['2027-1-1', '2027-1-1', '2027-1-1']);
  expect(days('evening')).toEqual(['2026-12-31', '2026-12-31', '2027-1-1']);
  expect(days('dua')).toEqual(days('evening'));
});
