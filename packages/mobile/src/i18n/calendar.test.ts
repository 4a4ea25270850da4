import {
  addDays,
  addMinutes,
  countMinutesBetween,
  getServiceDate,
  getWeekday,
  getWeekStart,
} from './calendar';

describe('calendar', () => {
  it('returns the Los Angeles date of a timestamp', () => {
    expect(getServiceDate('2027-02-02T02:30:00Z')).toBe('2027-02-01');
  });

  it.each(['2027-01-10', '2027-01-16'])('starts the week of %s on Sunday', date => {
    expect(getWeekStart(date)).toBe('2027-01-10');
  });

  it('gives Sunday the weekday index 0', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });

  it('adds days across the end of a month', () => {
    expect(addDays('2027-01-29', 7)).toBe('2027-02-05');
  });

  it('adds minutes across midnight', () => {
    expect(addMinutes('23:30', 45)).toBe('00:15');
  });

  it('counts the minutes of a window that crosses midnight', () => {
    expect(countMinutesBetween('23:30', '00:30')).toBe(60);
  });
});
