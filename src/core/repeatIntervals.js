/** By the API's RepeatInterval. `amount` and `unit` are arguments of dayjs's `add`. */
export const REPEAT_INTERVALS = {
  week: {
    label: 'Every week',
    followUpLabel: 'In a week',
    amount: 1,
    unit: 'week',
  },
  two_weeks: {
    label: 'Every two weeks',
    followUpLabel: 'In two weeks',
    amount: 2,
    unit: 'week',
  },
  month: {
    label: 'Every month',
    followUpLabel: 'In a month',
    amount: 1,
    unit: 'month',
  },
  three_months: {
    label: 'Every three months',
    followUpLabel: 'In three months',
    amount: 3,
    unit: 'month',
  },
};
