export { MatchCard } from './MatchCard';
export { useOccurrenceActions } from './myTrip/useOccurrenceActions';
export * from './seats';
export { TripDays } from './TripDays';
export { useMyTrip } from './useMyTrip';
