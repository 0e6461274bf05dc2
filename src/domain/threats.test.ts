import {
  findThreatById,
  findThreatByName,
  listGroupMembers,
  listRegisterNames,
  searchThreats,
  splitThreatNames,
  THREATS,
} from './threats';

describe('THREATS', () => {
  test('holds at least 200 threats', () => {
    expect(THREATS.length).toBeGreaterThanOrEqual(200);
  });

  test('has unique ids', () => {
    expect(new Set(THREATS.map((threat) => threat.id)).size).toBe(THREATS.length);
  });

  test('has no register name that belongs to two threats', () => {
    const ambiguousNames = THREATS.flatMap((threat) =>
      listRegisterNames(threat).filter((name) => findThreatByName(name) !== threat),
    );

    expect(ambiguousNames).toEqual([]);
  });

  test('has a distinct description for each threat in both languages', () => {
    const descriptions = THREATS.flatMap((threat) => [threat.description, threat.descriptionEn]);

    expect(new Set(descriptions.filter(Boolean)).size).toBe(THREATS.length * 2);
  });

  test('references only groups of the same kind', () => {
    const invalidMembers = THREATS.filter(
      (threat) => threat.groupId && findThreatById(threat.groupId)?.kind !== threat.kind,
    );

    expect(invalidMembers).toEqual([]);
  });
});

describe('findThreatById', () => {
  test('returns the threat with its kind', () => {
    expect(findThreatById('apple-scab')).toMatchObject({
      name: 'parch jabłoni',
      latinName: 'Venturia inaequalis',
      kind: 'disease',
    });
  });

  test('returns undefined for an unknown id', () => {
    expect(findThreatById('unknown')).toBeUndefined();
  });
});

describe('findThreatByName', () => {
  test('ignores case, diacritics and repeated whitespace', () => {
    expect(findThreatByName(' Owocowka  JABLKOWECZKA ')?.id).toBe('codling-moth');
  });

  test('resolves a misspelling in the register', () => {
    expect(findThreatByName('mączlik szklarniorwiec')?.id).toBe('glasshouse-whitefly');
  });

  test('does not match a part of a name', () => {
    expect(findThreatByName('parch')).toBeUndefined();
  });
});

describe('splitThreatNames', () => {
  test('drops empty names and a trailing full stop', () => {
    expect(splitThreatNames('mszyce,, szara\npleśń; rdza.')).toEqual([
      'mszyce',
      'szara pleśń',
      'rdza',
    ]);
  });

  test('keeps a comma inside parentheses', () => {
    expect(splitThreatNames('zwójki (bukóweczka, różóweczka), mszyce')).toEqual([
      'zwójki (bukóweczka, różóweczka)',
      'mszyce',
    ]);
  });
});

describe('searchThreats', () => {
  test('finds a threat by its Latin name', () => {
    expect(searchThreats('cydia pomo', 'pl').map((threat) => threat.id)).toEqual(['codling-moth']);
  });

  test('finds a threat by another spelling', () => {
    expect(searchThreats('lebioda', 'pl').map((threat) => threat.id)).toEqual(['fat-hen']);
  });

  test('sorts names that start with the query first', () => {
    expect(searchThreats('maczniak', 'pl')[0].name).toBe('mączniak jabłoni');
  });

  test('sorts by the English name in English', () => {
    expect(searchThreats('scab', 'en').map((threat) => threat.nameEn)).toEqual([
      'Apple scab',
      'Pear scab',
    ]);
  });
});

test('listGroupMembers returns the species of a collective threat', () => {
  expect(listGroupMembers('spider-mites').map((threat) => threat.id)).toEqual([
    'two-spotted-spider-mite',
    'fruit-tree-red-spider-mite',
  ]);
});
