// The catalog's data: the development seed at a fixed time, and the cases that the seed lacks.
import type {
  Account,
  Balance,
  Match,
  Ride,
  RideRequest,
  Trip,
} from '../../packages/mobile/src/services/api/generated';
import type { ApiClient } from '../support/ApiClient';
import { queryDatabase, type Stack } from '../support/stack';

/** A Tuesday in Los Angeles. */
const SEED_TIME = '2027-01-12T07:02';
export const HOME = { homeLabel: '1st St & Soto St', homeLat: 34.044, homeLng: -118.21 };
/** Seeded neighbors, then Alex, who has no profile, and Sam, who has no trips. */
const LOGINS = [
  'jordan',
  'marisol',
  'daniel',
  'lupe',
  'beatriz',
  'noah',
  'wei',
  'alex',
  'sam',
] as const;

export type Login = (typeof LOGINS)[number];
export type SampleData = Awaited<ReturnType<typeof loadSampleData>>;
type Clients = Record<Login, ApiClient>;

/** Returns a function that finds the first item of the list at `path` that passes `isMatch`. */
async function createFinder<Item>(client: ApiClient, path: string) {
  const { items } = await client.get<{ items: Item[] }>(path);
  return (isMatch: (item: Item) => unknown = Boolean): Item => {
    const item = items.find(isMatch);
    if (!item) throw new Error(`GET ${path} has no item for ${isMatch}`);
    return item;
  };
}

function hasNeighbor(firstName: string) {
  return ({ neighbor }: Pick<Ride, 'neighbor'>) => neighbor?.firstName === firstName;
}

async function findRecords({ jordan, marisol, lupe, beatriz, noah }: Clients) {
  const findTrip = await createFinder<Trip>(jordan, '/trips');
  const findRequest = await createFinder<RideRequest>(jordan, '/requests');
  const findRide = await createFinder<Ride>(jordan, '/rides?scope=upcoming');
  const findPastRide = await createFinder<Ride>(jordan, '/rides?scope=past');
  const findDriverRide = await createFinder<Ride>(marisol, '/rides?scope=upcoming');
  const findPastDriverRide = await createFinder<Ride>(marisol, '/rides?scope=past');
  const findDriverRequest = await createFinder<RideRequest>(marisol, '/requests');
  const findFirst = async <Item>(client: ApiClient, path: string) =>
    (await createFinder<Item>(client, path))();
  const eveningRides = findRequest(hasNeighbor('Daniel')).rides;

  return {
    trips: {
      rider: findTrip(trip => trip.days && !trip.outboundTripId),
      driver: (await createFinder<Trip>(marisol, '/trips'))(trip => trip.days),
      unmatched: (await createFinder<Trip>(beatriz, '/trips'))(trip => !trip.outboundTripId),
      paused: await findFirst<Trip>(noah, '/trips'),
    },
    matches: {
      driver: (await createFinder<Match>(jordan, '/matches'))(hasNeighbor('Grace')),
      rider: (await createFinder<Match>(marisol, '/matches'))(hasNeighbor('Ana')),
      longName: await findFirst<Match>(lupe, '/matches'),
    },
    requests: {
      incoming: findRequest(hasNeighbor('Priya')),
      outgoing: findRequest(hasNeighbor('Kenji')),
      accepted: findRequest(request => request.rides.length === 6),
      expired: findRequest(request => request.status === 'expired'),
      formerMember: findDriverRequest(hasNeighbor('Wei')),
      longName: await findFirst<RideRequest>(lupe, '/requests?direction=incoming'),
    },
    rides: {
      live: findRide(ride => ride.state === 'live'),
      scheduled: findRide(ride => hasNeighbor('Marisol')(ride) && ride.state === 'scheduled'),
      unconfirmed: eveningRides.find(ride => ride.state === 'scheduled')!,
      cancelled: eveningRides.find(ride => ride.state === 'cancelled')!,
      ended: findPastRide(ride => hasNeighbor('Marisol')(ride) && !ride.settled),
      settled: findPastRide(ride => ride.settled),
      scheduledGroup: findDriverRide(hasNeighbor('Ana')),
      endedGroup: findPastDriverRide(hasNeighbor('Ana')),
      longName: await findFirst<Ride>(lupe, '/rides?scope=upcoming'),
    },
    balances: {
      payable: (await createFinder<Balance>(jordan, '/balances'))(hasNeighbor('Marisol')),
      longName: await findFirst<Balance>(lupe, '/balances'),
    },
  };
}

export async function loadSampleData(api: ApiClient, stack: Stack) {
  await api.post('/dev/clock', { now: SEED_TIME });
  await api.post('/dev/seed');
  const clients = {} as Clients;
  for (const login of LOGINS) clients[login] = await api.signIn(`${login}@example.org`);
  const records = await findRecords(clients);
  const { unmatched, paused } = records.trips;

  await clients.sam.put('/me', { firstName: 'Sam', locale: 'en', ...HOME });
  await clients.beatriz.put(`/trips/${unmatched.id}`, {
    ...unmatched,
    windowStart: '08:30',
    windowEnd: '09:00',
  });
  await clients.noah.post(`/trips/${paused.id}/pause`, {});
  await clients.jordan.put(`/blocks/${(await clients.noah.get<Account>('/me')).id}`);
  await clients.wei.delete('/me');
  queryDatabase(
    stack,
    `UPDATE users SET first_name = 'Rafael Maximiliano de la Cruz' WHERE first_name = 'Rafael';
     UPDATE users SET first_name = 'María Guadalupe de los Ángeles' WHERE first_name = 'Araceli'`,
  );
  return { stack, clients, ...records };
}
