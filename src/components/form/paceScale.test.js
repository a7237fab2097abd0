import { createPaceScale } from './paceScale';

test('picks a running pace in whole seconds per mile', () => {
  expect(createPaceScale('run', 1609.34).toPosition(300)).toBe(483);
});

test('converts a picked riding speed to seconds per km', () => {
  expect(createPaceScale('ride', 1000).toPace(25)).toBe(144);
});

test('orders the ends of the speed scale from slow to fast', () => {
  expect(createPaceScale('ride', 1000)).toMatchObject({ minimum: 10, maximum: 50 });
});
