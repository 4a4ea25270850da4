export { MatchCard } from './MatchCard';
export { TripDays } from './TripDays';
export { useMyTrip } from './useMyTrip';
