import { getScene } from './destinationScenes';

describe('getScene', () => {
  it("uses the scene of the airport's country", () => {
    expect(getScene('DMM')).toBe('desert');
  });

  it("prefers an airport's own scene to its country's", () => {
    expect(getScene('JED')).toBe('oldTown');
  });

  it('defaults to the skyline', () => {
    expect(getScene('JFK')).toBe('skyline');
  });
});
