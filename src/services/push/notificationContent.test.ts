import { createAlert, createDelivery, createFrostAdvisory } from '../../../tests/fixtures/alerts';
import { composeNotification } from './notificationContent';

function composeEnglish(overrides, placeLabels = []) {
  return composeNotification(createDelivery(overrides), 'en', placeLabels);
}

test('a Tornado Warning leads with its action on the critical channel', () => {
  expect(composeEnglish()).toMatchObject({
    title: 'Tornado Warning',
    body: expect.stringMatching(/^Take cover now/),
    channel: { urgency: 'critical' },
    target: { type: 'alert', id: 'alert-1' },
  });
});

test('a Frost Advisory uses the silent channel', () => {
  expect(composeEnglish({ alert: createFrostAdvisory() }).channel.urgency).toBe('low');
});

test('the event name and the action follow the registered language', () => {
  expect(composeNotification(createDelivery(), 'es', [])).toMatchObject({
    title: 'Alerta de tornado',
    body: expect.stringMatching(/^Protéjase ahora/),
  });
});

test('an alert for a saved place names that place', () => {
  expect(composeEnglish({ savedPlaceIndex: 1 }, ['Home', 'School']).title).toBe(
    'Tornado Warning · School',
  );
});

test('an escalation to an emergency is shown as an emergency', () => {
  const alert = createAlert({ isEmergency: true });

  expect(composeEnglish({ kind: 'escalation', alert }).title).toBe('Emergency: Tornado Warning');
});

test('an all-clear silently replaces the notification of its event', () => {
  expect(composeEnglish({ kind: 'all_clear', alert: createAlert({ id: 'update' }) })).toMatchObject(
    {
      id: composeEnglish().id,
      title: 'Ended: Tornado Warning',
      channel: { urgency: 'low' },
    },
  );
});

test('a destination delivery gives its reason', () => {
  const destination = { shelterId: 'shelter-1', reason: 'full' };

  expect(composeEnglish({ kind: 'destination', alert: null, destination })).toMatchObject({
    title: 'Your shelter is full',
    target: { type: 'destination', id: 'shelter-1' },
  });
});
