import { buildMatchDetail, buildTrip } from '../../../../test';
import { getDefaultValues } from './requestFormValues';
import { groupDatesByWeek, listMeetTimes } from './schedule';

const OVERNIGHT_MATCH = buildMatchDetail({
  driverWindowStart: '23:30',
  sharedWindowStart: '00:00',
  sharedWindowEnd: '00:30',
  dateOptions: [
    { rideDate: '2027-01-15', availability: 'available' },
    { rideDate: '2027-01-16', availability: 'available' },
  ],
});

describe('listMeetTimes', () => {
  it('includes window bounds that are not multiples of five minutes', () => {
    const match = buildMatchDetail({ sharedWindowStart: '07:02', sharedWindowEnd: '07:13' });

    expect(listMeetTimes(match)).toEqual(['07:02', '07:05', '07:10', '07:13']);
  });

  it('continues across midnight', () => {
    const match = buildMatchDetail({ sharedWindowStart: '23:55', sharedWindowEnd: '00:05' });

    expect(listMeetTimes(match)).toEqual(['23:55', '00:00', '00:05']);
  });
});

describe('groupDatesByWeek', () => {
  it('moves a Saturday trip that meets after midnight to the next week', () => {
    const weeks = groupDatesByWeek(OVERNIGHT_MATCH, '00:15');

    expect(weeks).toMatchObject([[{ meetDate: '2027-01-16' }], [{ meetDate: '2027-01-17' }]]);
  });
});

describe('getDefaultValues', () => {
  it("converts the rider's date to the driver's date", () => {
    const myTrip = buildTrip({ windowStart: '00:00', windowEnd: '00:30' });

    const values = getDefaultValues({ match: OVERNIGHT_MATCH, myTrip, myTripDate: '2027-01-17' });

    expect(values.rideDates).toEqual(['2027-01-16']);
  });
});
