import { getSavingPercent } from './getSavingPercent';

const MONTHLY = { period: 'month', price: 4.99 };

test.each([
  ['rounds a saving down', 39.99, [MONTHLY], 33],
  ['is 0 when the year costs more', 70, [MONTHLY], 0],
  ['is 0 without a monthly product', 39.99, [], 0],
])('%s', (_name, price, otherProducts, expected) => {
  const yearly = { period: 'year', price };

  expect(getSavingPercent(yearly, [yearly, ...otherProducts])).toBe(expected);
});
