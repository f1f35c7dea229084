import fc from 'fast-check';

import { DEVICE_POSITION } from '../../tests/fakes/core';
import { createAlert, createFloodWarning, createFrostAdvisory } from '../../tests/fixtures/alerts';
import { createShelter, getTimestampHoursAgo } from '../../tests/fixtures/shelters';
import { findBestMatch } from './bestMatch';
import { NEEDS } from './needs';

const OPEN = { operatingStatus: 'open', operatingStatusConfirmedAt: getTimestampHoursAgo(1) };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
/** The fixture's area ends 2.6 km north of the device. */
const FLOOD = createFloodWarning();
const TORNADO = createAlert();

function findMatch(shelters, { alerts = [FLOOD], needs = [] } = {}) {
  return findBestMatch({ origin: DEVICE_POSITION, alerts, needs, shelters, now: Date.now() });
}

function listPicks({ primary, backup }) {
  return [primary, backup].filter(Boolean);
}

describe('a farther shelter is preferred when the nearer one is', () => {
  const ideal = { ...OPEN, hazards: ['flood'], accommodation: { pets: true } };

  test.each([
    ['unverified', { status: 'pending' }],
    ['not confirmed open', { operatingStatus: 'standby' }],
    ['last confirmed 30 hours ago', { operatingStatusConfirmedAt: getTimestampHoursAgo(30) }],
    ['silent about hazards', { hazards: [] }],
    ['inside the warning area', { distanceKm: 1 }],
    ['silent about a need', { accommodation: {} }],
  ])('%s', (_description, drawback) => {
    const shelters = [
      createShelter({ name: 'Near', distanceKm: 3, ...ideal, ...drawback }),
      createShelter({ name: 'Far', distanceKm: 5, ...ideal }),
    ];

    const picks = listPicks(findMatch(shelters, { needs: ['pets'] }));

    expect(picks.map(pick => pick.shelter.name)).toEqual(['Far', 'Near']);
  });
});

test('the reasons separate confirmed needs from unknown ones', () => {
  const shelter = createShelter({ accommodation: { accessible: true } });

  expect(findMatch([shelter], { needs: ['accessible', 'pets'] }).primary).toMatchObject({
    confirmedNeeds: ['accessible'],
    unknownNeeds: ['pets'],
    isConfirmedOpen: false,
    isInsideWarningArea: true,
  });
});

test('a shelter is not called outside a warning whose area is unknown', () => {
  const alerts = [createFloodWarning({ area: [] })];

  expect(findMatch([createShelter()], { alerts }).primary.isInsideWarningArea).toBeNull();
});

test('a flood watch does not rule out a basement during a tornado warning', () => {
  const watch = createFloodWarning({ urgency: 'moderate', protectiveAction: 'prepare', rank: 30 });
  const basement = createShelter({ category: 'basement', distanceKm: 0.1 });

  expect(findMatch([basement], { alerts: [watch, TORNADO] }).primary.shelter).toBe(basement);
});

test.each([
  ['a shelter-in-place order', { protectiveAction: 'stay_inside', hazard: null }],
  ['an earthquake', { hazard: 'earthquake' }],
  ['a civil emergency', { protectiveAction: 'follow_instructions', hazard: null }],
])('no shelter is suggested in %s', (_description, fields) => {
  const shelters = [createShelter({ ...OPEN, distanceKm: 0.1 })];

  expect(findMatch(shelters, { alerts: [createAlert(fields)] })).toMatchObject({
    travel: null,
    primary: null,
  });
});

test('an advisory is not the primary alert', () => {
  expect(findMatch([], { alerts: [createFrostAdvisory()] }).alert).toBeNull();
});

describe('for any shelters, needs and alerts', () => {
  const answer = fc.constantFrom(true, true, false, null);
  const shelterFields = fc.record({
    distanceKm: fc
      .oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 3000 }))
      .map(value => value / 100),
    category: fc.constantFrom('school', 'school', 'basement', 'bunker'),
    status: fc.constantFrom('verified', 'verified', 'pending', 'hidden'),
    operatingStatus: fc.constantFrom('open', 'open', 'standby', 'unknown', 'full', 'closed'),
    operatingStatusConfirmedAt: fc.constant(OPEN.operatingStatusConfirmedAt),
    disputed: fc.constantFrom(false, false, false, true),
    floodProne: fc.constantFrom(false, null, true),
    hazards: fc.subarray(['flood', 'tornado']),
    accommodation: fc.record({ accessible: answer, pets: answer, medical: answer, power: answer }),
  });
  const shelters = fc
    .uniqueArray(shelterFields, {
      maxLength: 40,
      size: 'max',
      selector: fields => fields.distanceKm,
    })
    .map(list => list.map((fields, index) => createShelter({ ...fields, name: `S${index}` })));
  const situations = fc.record({
    needs: fc.subarray([...NEEDS], { maxLength: 2 }),
    alerts: fc.subarray([FLOOD, TORNADO, createFrostAdvisory()]),
  });

  function assertProperty(predicate) {
    fc.assert(fc.property(shelters, situations, predicate), PROPERTY_OPTIONS);
  }

  test('no pick is closed, full, hidden or disputed', () => {
    assertProperty((list, situation) =>
      listPicks(findMatch(list, situation)).every(
        ({ shelter }) =>
          !['closed', 'full'].includes(shelter.operatingStatus) &&
          shelter.status !== 'hidden' &&
          !shelter.disputed,
      ),
    );
  });

  test('no pick is known to fail a need', () => {
    assertProperty((list, situation) =>
      listPicks(findMatch(list, situation)).every(({ shelter }) =>
        situation.needs.every(need => shelter.accommodation[need] !== false),
      ),
    );
  });

  test('no pick in a flood is underground or flood-prone', () => {
    assertProperty((list, { needs, alerts }) =>
      listPicks(findMatch(list, { needs, alerts: [...alerts, FLOOD] })).every(
        ({ shelter }) => shelter.category === 'school' && shelter.floodProne !== true,
      ),
    );
  });

  test('a tornado warning never suggests more than a short walk', () => {
    assertProperty((list, { needs, alerts }) => {
      const match = findMatch(list, { needs, alerts: [...alerts, TORNADO] });
      return (
        match.travel.mode === 'walk' && listPicks(match).every(pick => pick.distanceMeters <= 400)
      );
    });
  });

  test('someone without a car is never told to drive', () => {
    assertProperty(
      (list, { alerts }) => findMatch(list, { alerts, needs: ['noCar'] }).travel.mode === 'walk',
    );
  });

  test('there is a pick whenever one shelter would qualify alone', () => {
    assertProperty(
      (list, situation) =>
        Boolean(findMatch(list, situation).primary) ===
        list.some(shelter => findMatch([shelter], situation).primary),
    );
  });

  test('the backup is the best match once the first pick is gone', () => {
    assertProperty((list, situation) => {
      const { primary, backup } = findMatch(list, situation);
      const remaining = list.filter(shelter => shelter !== primary?.shelter);
      expect(findMatch(remaining, situation).primary).toEqual(backup);
    });
  });

  test('the order of the shelters does not matter', () => {
    assertProperty((list, situation) => {
      expect(findMatch([...list].reverse(), situation)).toEqual(findMatch(list, situation));
    });
  });
});
