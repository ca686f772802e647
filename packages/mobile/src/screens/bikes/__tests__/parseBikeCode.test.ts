import { parseBikeCode } from '../unlock/parseBikeCode';

describe('parseBikeCode', () => {
  it.each([
    ['https://bikes.example/b/1042', '1042'],
    ['HTTPS://BIKES.EXAMPLE/B/1042', '1042'],
    [' 1042\n', '1042'],
    ['https://menu.example/b/1042', undefined],
    ['https://bikes.example/b/', undefined],
    ['https://bikes.example/b/1042/pay', undefined],
  ])('reads %j as %s', (code, expectedBikeId) => {
    expect(parseBikeCode(code, 'https://bikes.example/b/')).toBe(
      expectedBikeId
    );
  });
});
