import { getScreenOptions } from './screenOptions';

test('a modal screen slides in', () => {
  expect(getScreenOptions('SignIn', false).animation).toBe('slide_from_bottom');
});

test.each(['SignIn', 'ShelterDetail'] as const)('with reduced motion, %s fades in', name => {
  expect(getScreenOptions(name, true).animation).toBe('fade');
});
