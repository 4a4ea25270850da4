import { useCurrentUser } from '../../hooks';
import type { Profile } from '../../services/api';
import type { Place } from '../../store';

export function getHomePlace({ homeLabel, homeArea, homeLat, homeLng }: Profile): Place {
  return { label: homeLabel, area: homeArea, lat: homeLat, lng: homeLng };
}

/** Returns the current user's home, or undefined until the profile is set up. */
export function useHomePlace(): Place | undefined {
  const profile = useCurrentUser()?.profile;
  return profile ? getHomePlace(profile) : undefined;
}
