import { siteSchema } from './siteSchema';

const isValidCapacity = (text) => siteSchema.shape.capacityKw.safeParse(text).success;

it.each(['5.5', ' 5.50 ', '5.5 kW', '1,200', '५.५', '10000'])('accepts capacity %j', (text) => {
  expect(isValidCapacity(text)).toBe(true);
});

it.each(['', '0', '10000.01', '5,5', '-1', 'five'])('refuses capacity %j', (text) => {
  expect(isValidCapacity(text)).toBe(false);
});
