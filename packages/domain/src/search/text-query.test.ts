import { describe, expect, it } from 'vitest';

import { SYNONYM_TABLE } from './synonym-table';
import { SYNONYM_GROUPS } from './synonyms';
import { getQueryIndexKey, listQueryIndexKeys, matchesTextQuery } from './text-query';

const MATCHING_CASES = [
  ['velo', 'Vélo'],
  ['vélos', 'VELO rouge'],
  ['lampes', 'Lampe de chevet'],
  ['lamp', 'Lampes de chevet'],
  ['la', 'Lampe'],
  ['chevet lampe', 'Lampe de chevet'],
  ['oeuf', 'Cuiseur à œufs'],
  ['enfant', 'Lit d’enfant'],
  ["l'armoire", 'Armoire'],
  ['iphone13', 'iPhone 13'],
  ['iphone ١٣', 'iPhone13'],
  ['electromenagers', 'Électroménager'],
  ['ثلاجه', 'الثلاجة'],
  ['الثلاجة', 'ثَلّاجـــة'],
  ['الثلا', 'ثلاجة'],
  ['وثلاجة', 'Frigo'],
  ['العاب', 'صندوق الألعاب'],
  ['اطفال', 'سرير للأطفال'],
  ['قندورة', 'ڨندورة'],
  ['ايفون', 'iPhone 13'],
  ['فريجيدار', 'Réfrigérateur'],
  ['frigo condor', 'ثلاجة كوندور'],
  ['machine a laver', 'Lave-linge'],
  ['washing machine lg', 'غسالة LG'],
  ['ps5', 'PlayStation 5'],
];

describe('matchesTextQuery', () => {
  it.each(MATCHING_CASES)('"%s" matches "%s"', (query, title) => {
    expect(matchesTextQuery(title, query)).toBe(true);
  });

  it.each([
    ['iphone 1', 'iPhone 13'],
    ['iphone 12', 'iPhone 13 128 Go'],
    ['ampe', 'Lampe'],
    ['voiture', 'Carte graphique'],
    ['moto', 'Motorola G84'],
    ['طاولة', 'Tablette Samsung'],
    ['machine à laver', 'Machine à coudre'],
    ['laptop', 'Téléphone portable'],
    ['ps5', 'PS4 Slim'],
  ])('"%s" does not match "%s"', (query, title) => {
    expect(matchesTextQuery(title, query)).toBe(false);
  });
});

describe('listQueryIndexKeys', () => {
  it.each(MATCHING_CASES)('includes the key of "%s" for "%s"', (query, title) => {
    expect(listQueryIndexKeys(title)).toContain(getQueryIndexKey(query));
  });
});

describe('SYNONYM_TABLE', () => {
  it('has at least 100 products and brands', () => {
    expect(SYNONYM_TABLE.length).toBeGreaterThanOrEqual(100);
  });

  it('lists no name on two lines', () => {
    const keys = SYNONYM_GROUPS.flat();

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('finds every name by every other name of its line', () => {
    const failedPairs = SYNONYM_TABLE.map(line => line.split(',')).flatMap(names =>
      names.flatMap(query =>
        names.filter(title => !matchesTextQuery(title, query)).map(title => [query, title]),
      ),
    );

    expect(failedPairs).toEqual([]);
  });
});
