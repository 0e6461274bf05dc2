import {
  CROPS,
  findCrop,
  formatCropName,
  getCropKey,
  matchesRegisterCrop,
  searchCrops,
} from './crops';

describe('CROPS', () => {
  test('holds at least 150 crops with an EPPO code', () => {
    expect(CROPS.filter((crop) => crop.eppoCode !== null).length).toBeGreaterThanOrEqual(150);
  });

  test('resolves every Polish and English name to its own crop', () => {
    const misresolvedCrops = CROPS.filter(
      (crop) => findCrop(crop.name) !== crop || findCrop(crop.nameEn) !== crop,
    );

    expect(misresolvedCrops).toEqual([]);
  });
});

describe('findCrop', () => {
  test.each([
    ['JABLON', 'MABSD'],
    ['sour cherry', 'PRNCE'],
    ['borówka amerykańska', 'VACCO'],
    ['pszenica ozima', 'TRZAW'],
    ['pomidor pod osłonami', 'LYPES'],
  ])('resolves "%s" to %s', (name, expectedCode) => {
    expect(findCrop(name)?.eppoCode).toBe(expectedCode);
  });

  test.each(['porzeczka', 'pszenica', 'szafran', ''])('returns undefined for "%s"', (name) => {
    expect(findCrop(name)).toBeUndefined();
  });
});

test('getCropKey is equal for the Polish and English names of a crop', () => {
  expect([getCropKey('Jabłoń'), getCropKey('apple')]).toEqual(['jablon', 'jablon']);
});

test.each([
  ['jabłoń', 'pl', 'Jabłoń'],
  ['jabłoń', 'en', 'Apple'],
  ['szafran', 'en', 'Szafran'],
])('formatCropName shows "%s" in %s as "%s"', (name, language, expectedLabel) => {
  expect(formatCropName(name, language)).toBe(expectedLabel);
});

describe('searchCrops', () => {
  test('ranks a prefix match before a match inside a name', () => {
    const names = searchCrops('zyto', 'pl').map(({ name }) => name);

    expect(names).toEqual(['żyto jare', 'żyto ozime', 'pszenżyto jare', 'pszenżyto ozime']);
  });

  test('finds a crop by its alias', () => {
    expect(searchCrops('tuja', 'pl').map(({ name }) => name)).toEqual(['żywotnik']);
  });
});

describe('matchesRegisterCrop', () => {
  test.each([
    ['Jabłoń', 'grusza, jabłoń, pigwa'],
    ['apple', 'jabłoń'],
    ['jabłoń', 'drzewa ziarnkowe'],
    ['pszenica ozima', 'pszenica'],
    ['pszenica', 'pszenica ozima'],
    ['jęczmień ozimy', 'zboża ozime'],
    ['pszenica twarda', 'pszenica jara durum'],
    ['porzeczka czarna', 'porzeczka'],
    ['bakłażan', 'oberżyna'],
    ['cebula', 'cebula uprawiana z dymki'],
    ['papryka', 'papryka uprawa pod osłonami'],
    ['fasola szparagowa', 'fasola'],
    ['batat ozdobny', 'Batat ozdobny'],
  ])('matches "%s" with "%s"', (plotCrop, registerCrop) => {
    expect(matchesRegisterCrop(plotCrop, registerCrop)).toBe(true);
  });

  test.each([
    ['pszenica ozima', 'pszenica jara'],
    ['jęczmień jary', 'zboża ozime'],
    ['pszenica ozima', 'pszenica orkisz ozima'],
    ['żyto ozime', 'pszenżyto ozime'],
    ['jabłoń', 'jabłoń dzika'],
    ['por', 'porzeczka czarna'],
    ['porzeczka czerwona', 'porzeczka czarna'],
    ['koper ogrodowy', 'koper włoski'],
    ['burak ćwikłowy', 'burak cukrowy'],
    ['wiśnia', 'drzewa ziarnkowe'],
    ['pomidor', 'ogórek, uprawa pod osłonami'],
    ['pomidor', 'rośliny warzywne uprawiane na młode liście'],
    ['', 'jabłoń,'],
  ])('does not match "%s" with "%s"', (plotCrop, registerCrop) => {
    expect(matchesRegisterCrop(plotCrop, registerCrop)).toBe(false);
  });
});
