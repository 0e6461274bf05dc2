import { describeBbchStage, selectBbchScale, STAGES_BY_SCALE } from './scales';

test('describes a stage on the scale of the crop', () => {
  expect(describeBbchStage('59', ['rzepak ozimy'], 'pl')).toBe('Żółty pąk');
});

test('describes a stage in English', () => {
  expect(describeBbchStage('54', ['jabłoń'], 'en')).toBe('Mouse ear');
});

test('returns no description for a code that the scale does not list', () => {
  expect(describeBbchStage('62', ['jabłoń'], 'pl')).toBeNull();
});

test.each([
  [['jabłoń', 'grusza'], 'pomeFruit'],
  [['jabłoń', 'wiśnia'], 'general'],
  [['grządka babci'], 'general'],
  [[], 'general'],
])('crops %j use the %s scale', (crops, expectedScale) => {
  expect(selectBbchScale(crops)).toBe(expectedScale);
});

test.each(Object.entries(STAGES_BY_SCALE))(
  'the %s scale has unique, ascending codes',
  (_scale, rows) => {
    const codes = rows.map(([code]) => code);

    expect(codes).toEqual([...new Set(codes)].sort());
  },
);
