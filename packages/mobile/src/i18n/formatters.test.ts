import { getFormatters } from './formatters';

const en = getFormatters('en');
const es = getFormatters('es');

// February 2 in UTC and in Tokyo, but 18:30 on February 1 in Los Angeles.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-02-02T02:30:00Z') });
});

describe('formatMoney', () => {
  it.each([en, es])('uses the dollar sign and a decimal point (%#)', ({ formatMoney }) => {
    expect(formatMoney('1.40')).toBe('$1.40');
  });
});

describe('formatDistance', () => {
  it('omits a zero fraction', () => {
    expect([en.formatDistance(10), es.formatDistance('22.9')]).toEqual(['10 mi', '22.9 mi']);
  });
});

describe('formatTime', () => {
  it.each([
    ['07:10', '7:10\u00A0AM', '7:10\u00A0a.\u00A0m.'],
    ['00:05', '12:05\u00A0AM', '12:05\u00A0a.\u00A0m.'],
    ['12:00', '12:00\u00A0PM', '12:00\u00A0p.\u00A0m.'],
  ])('formats %s on a 12-hour clock', (time, ...expected) => {
    expect([en.formatTime(time), es.formatTime(time)]).toEqual(expected);
  });
});

describe('formatTimeWindow', () => {
  it('writes a shared meridiem once', () => {
    expect(en.formatTimeWindow('07:00', '07:30')).toBe('7:00–7:30\u00A0AM');
  });

  it('writes both meridiems across midnight', () => {
    expect(es.formatTimeWindow('23:30', '00:30')).toBe(
      '11:30\u00A0p.\u00A0m.–12:30\u00A0a.\u00A0m.',
    );
  });
});

describe('formatDate', () => {
  it('includes the weekday in English', () => {
    expect(en.formatDate('2027-01-11')).toBe('Mon, Jan 11');
  });

  it('includes the weekday in Spanish', () => {
    expect(es.formatDate('2027-01-13')).toBe('mié 13 de ene');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-31', 'Yesterday'],
    ['2027-02-01', 'Today'],
    ['2027-02-02', 'Tomorrow'],
    ['2027-02-03', 'Wed, Feb 3'],
  ])('formats %s relative to the date in Los Angeles', (date, expected) => {
    expect(en.formatRelativeDate(date)).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it('writes a shared month once', () => {
    expect(es.formatDateRange('2027-01-11', '2027-01-15')).toBe('11–15 de enero');
  });

  it('writes both months when they differ', () => {
    expect(en.formatDateRange('2027-01-29', '2027-02-02')).toBe('Jan 29–Feb 2');
  });

  it.each([
    ['2027-01-11', '2027-01-11', 'lun 11 de enero'],
    ['2027-02-28', '2027-03-06', '28 de febrero–6 de marzo'],
  ])('spells out the Spanish months from %s to %s', (start, end, expected) => {
    expect(es.formatDateRange(start, end)).toBe(expected);
  });
});

describe('formatDayList', () => {
  it('spells out only the Spanish weekdays', () => {
    const dates = ['2027-01-04', '2027-01-05'];
    expect([en.formatDayList(dates), es.formatDayList(dates)]).toEqual([
      'Mon\u00A04 and Tue\u00A05',
      'lunes\u00A04 y martes\u00A05',
    ]);
  });
});

describe('formatMonth', () => {
  it('includes the year only outside the current year', () => {
    expect([en.formatMonth('2027-01'), es.formatMonth('2026-03-01')]).toEqual([
      'January',
      'marzo de 2026',
    ]);
  });
});

describe('formatTimestamp', () => {
  it('omits the date today', () => {
    expect(en.formatTimestamp('2027-02-02T01:00:00Z')).toBe('5:00\u00A0PM');
  });

  it('applies daylight saving time in Los Angeles', () => {
    expect(en.formatTimestamp('2027-03-15T14:30:00Z')).toBe('Mon, Mar 15, 7:30\u00A0AM');
  });
});

describe('formatWeekdays', () => {
  it('names Monday to Friday as a whole', () => {
    expect(en.formatWeekdays([5, 4, 3, 2, 1])).toBe('Weekdays');
  });

  it('treats index 0 as Sunday in Spanish', () => {
    expect(es.formatWeekdays([4, 0, 2])).toBe('Dom, mar y jue');
  });
});

describe('formatList', () => {
  it('uses "e" before a name that starts with I in Spanish', () => {
    expect(es.formatList(['Ana', 'Isabel'])).toBe('Ana e Isabel');
  });
});

describe('formatIntersection', () => {
  it('joins the street names with "y" in Spanish', () => {
    expect(es.formatIntersection('York Blvd & Avenue 50')).toBe('York Blvd y Avenue 50');
  });
});

describe('formatCar', () => {
  const car = { carMake: 'Honda', carModel: 'CR-V' };

  it('puts the color first in English', () => {
    expect(en.formatCar({ ...car, carColor: 'silver' })).toBe('Silver Honda CR-V');
  });

  it('puts the color last in Spanish', () => {
    expect(es.formatCar({ ...car, carColor: 'gray' })).toBe('Honda CR-V gris');
  });

  it('returns an empty string when no field is set', () => {
    expect(en.formatCar({ carMake: null, carModel: null, carColor: null })).toBe('');
  });
});
