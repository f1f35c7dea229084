import { readFileSync } from 'node:fs';

import { createAlert } from '../../tests/fixtures/alerts';
import spanishEventNames from '../content/spanishEventNames.json';
import { createAlertText } from './alertText';
import { createI18n } from './createI18n';

const NOW = Date.parse('2026-06-10T12:00:00Z');

function createText(language) {
  return createAlertText(createI18n(language).getFixedT(language, 'alerts'), language);
}

function readServerEventTypes() {
  const [, ...rows] = readFileSync('server/src/alerts/event_types.csv', 'utf8').trim().split('\n');
  return rows.map(row => row.split(',')[0].toLowerCase().replaceAll(' ', '_'));
}

test('every event type that the server knows has a Spanish name', () => {
  expect(Object.keys(spanishEventNames).sort()).toEqual(readServerEventTypes().sort());
});

test.each([
  ['_warning', 'Alerta'],
  ['_watch', 'Vigilancia'],
])('every %s is named "%s" in Spanish', (suffix, expectedWord) => {
  const entries = Object.entries(spanishEventNames).filter(([type]) => type.endsWith(suffix));

  expect(new Set(entries.map(([, name]) => name.split(' ')[0]))).toEqual(new Set([expectedWord]));
});

test('an unknown event type keeps its official name in Spanish', () => {
  const alert = createAlert({ eventType: 'other', event: 'Dam Failure' });

  expect(createText('es').getEventName(alert)).toBe('Dam Failure');
});

test('a time on another day names the day', () => {
  expect(createText('en').formatTime('2026-06-12T12:00:00Z', NOW)).toMatch(/^(Fri|Sat)/);
});

test.each([
  ['2026-06-10T12:22:00Z', '22 min left'],
  ['2026-06-10T14:10:00Z', '2 h left'],
  ['2026-06-12T12:00:00Z', null],
  ['2026-06-10T11:59:00Z', null],
])('the time left until %s is %s', (end, expected) => {
  expect(createText('en').formatTimeLeft(end, NOW)).toBe(expected);
});
