import { addDays, toEntryDate } from '@/src/core/dates';
import { getFormatter } from '@/src/core/formatter';
import { i18n } from '@/src/core/i18n/i18n';
import { compareEntries } from '@/src/domain/entries';
import { buildEntry, buildTreatment } from '@/test/factories';

import { buildWidgetSnapshot } from './buildWidgetSnapshot';

const THURSDAY = '2027-05-13';

function planTreatment(id, day, time = '08:00', status = 'planned') {
  return buildTreatment([], {}, { id, status, ...toEntryDate({ day, time }) });
}

function planNote(day) {
  return buildEntry({ status: 'planned', ...toEntryDate({ day, time: '12:00' }) });
}

/** Builds the snapshot on THURSDAY and selects a frame as the native widgets do. */
function getFrameAt(entries, localTime) {
  const { frames } = buildWidgetSnapshot(entries.sort(compareEntries), {
    today: THURSDAY,
    t: i18n.getFixedT('pl'),
    formatter: getFormatter('pl'),
    describeEntry: ({ id }) => ({ title: id, subtitle: 'Sad za domem' }),
  });
  return frames.findLast(({ startsAt }) => startsAt <= new Date(localTime).getTime());
}

test('shows the earliest planned treatment and links to it', () => {
  const entries = [planTreatment('later', '2027-05-20'), planTreatment('next', '2027-05-14')];

  expect(getFrameAt(entries, '2027-05-13T12:00')).toMatchObject({
    heading: 'Jutro, 08:00',
    title: 'next',
    detail: 'Sad za domem',
    url: 'kroplik:///entries/next',
  });
});

test('shows the empty state when no treatment is planned', () => {
  const entries = [
    planTreatment('done', '2027-05-14', '08:00', 'done'),
    planTreatment('cancelled', '2027-05-15', '08:00', 'cancelled'),
  ];

  expect(getFrameAt(entries, '2027-05-13T12:00')).toMatchObject({
    title: 'Brak zabiegów w planie',
    footer: 'Ten tydzień: bez planów',
    url: 'kroplik:///',
  });
});

test('counts planned entries of every type from Monday to Sunday', () => {
  const entries = ['2027-05-09', '2027-05-10', '2027-05-16', '2027-05-17'].map(planNote);

  expect(getFrameAt(entries, '2027-05-13T12:00').footer).toBe('Ten tydzień: 2 w planie');
});

test.each([
  ['2027-05-18T23:59', '20 maj, 08:00'],
  ['2027-05-19T00:00', 'Jutro, 08:00'],
  ['2027-05-20T22:00', 'Dziś, 08:00'],
  ['2027-05-21T00:00', '2 cze, 06:30'],
])('with the app closed, the heading at %s is "%s"', (localTime, expectedHeading) => {
  const entries = [planTreatment('a', '2027-05-20'), planTreatment('b', '2027-06-02', '06:30')];

  expect(getFrameAt(entries, localTime).heading).toBe(expectedHeading);
});

test('with the app closed, the count changes on Monday', () => {
  const entries = ['2027-05-14', '2027-05-15', '2027-05-19'].map(planNote);

  expect(getFrameAt(entries, '2027-05-17T00:00').footer).toBe('Ten tydzień: 1 w planie');
});

test('asks to open the app once the frames run out', () => {
  const entries = Array.from({ length: 200 }, (_, index) =>
    planTreatment(`entry-${index}`, addDays(THURSDAY, index)),
  );

  expect(getFrameAt(entries, '2027-10-01T12:00').title).toBe('Odśwież plan');
});
