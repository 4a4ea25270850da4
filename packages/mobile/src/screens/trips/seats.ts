// The seat counts that the profile and the trip form offer.

export const DEFAULT_SEAT_COUNT = 3;
export const MAX_SEAT_COUNT = 6;
