import { calculateFollowUpTime } from '../../src/core/followUps';

test.each([
  ['week', '2027-02-07T07:30:00.000Z'],
  ['two_weeks', '2027-02-14T07:30:00.000Z'],
  ['month', '2027-02-28T07:30:00.000Z'],
  ['three_months', '2027-04-30T07:30:00.000Z'],
])(
  'adds interval=%s to 31 January at the time of the visit',
  (interval, expectedTime) => {
    const time = calculateFollowUpTime({
      scheduledAt: '2027-01-29T07:30:00Z',
      interval,
      nowMs: Date.parse('2027-01-31T16:45:12Z'),
    });

    expect(time).toBe(expectedTime);
  },
);
