import { getAdviceId, getAlertTopic, isTravelDiscouraged } from './alertAdvice';

test.each([
  ['tornado_warning', 'tornado', 'take_cover', 'takeCoverTornado'],
  ['severe_thunderstorm_warning', 'storm', 'take_cover', 'takeCover'],
  ['hazardous_materials_warning', 'chemical', 'stay_inside', 'stayInsideChemical'],
  ['blizzard_warning', 'storm', 'stay_inside', 'stayInsideWinter'],
  ['tsunami_warning', null, 'move_higher', 'moveHigherTsunami'],
  ['extreme_heat_warning', null, 'follow_instructions', 'keepCool'],
  ['other', null, 'follow_instructions', 'followInstructions'],
])('%s has the advice for its topic', (eventType, hazard, protectiveAction, expectedId) => {
  expect(getAdviceId({ eventType, hazard, protectiveAction })).toBe(expectedId);
});

test('only an evacuation order is worded as an order to leave', () => {
  const order = { eventType: 'evacuation_immediate', hazard: null, protectiveAction: 'leave' };
  const hurricane = { ...order, eventType: 'hurricane_warning', hazard: 'hurricane' };

  expect(getAdviceId(order)).toBe('evacuate');
  expect(getAdviceId(hurricane)).toBe('leaveIfTold');
});

test.each([
  ['storm_warning', 'storm', 'water'],
  ['hurricane_force_wind_warning', 'storm', 'water'],
  ['storm_surge_warning', 'hurricane', 'hurricane'],
  ['tropical_storm_warning', 'hurricane', 'hurricane'],
])('%s is told apart from products with a similar name', (eventType, hazard, expectedTopic) => {
  expect(getAlertTopic({ eventType, hazard })).toBe(expectedTopic);
});

test('travel is discouraged for take-cover alerts but not for evacuations', () => {
  expect(isTravelDiscouraged('take_cover')).toBe(true);
  expect(isTravelDiscouraged('leave')).toBe(false);
});
