import { toIncidentTimestamp } from '../../src/utils/timestamps';

describe('toIncidentTimestamp', () => {
  test("uses the offset of an incident outside the phone's time zone", () => {
    expect(toIncidentTimestamp('2027-01-06T04:40:00Z', '2027-01-06T17:42:00+13:00')).toBe(
      '2027-01-06T17:40:00.000+13:00',
    );
  });

  test("follows a daylight saving change in the phone's time zone", () => {
    expect(toIncidentTimestamp('2026-10-20T06:00:00Z', '2026-11-02T08:00:00+01:00')).toBe('2026-10-20T08:00:00+02:00');
  });
});
