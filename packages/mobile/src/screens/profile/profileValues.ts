// Converts between the profile form's values and the API's schemas.

import type { Language } from '../../i18n';
import type { PickedPhoto } from '../../platform';
import type { CarColor, Profile, ProfileUpdate } from '../../services/api';
import { getHomePlace, type Place } from '../places';
import { DEFAULT_SEAT_COUNT } from '../trips';

export interface ProfileValues {
  /** `saved` keeps the photo on the server; null removes it. */
  photo: PickedPhoto | 'saved' | null;
  firstName: string;
  home: Place | null;
  hasCar: boolean;
  carMake: string;
  carModel: string;
  carColor: CarColor | null;
  mpg: string;
  licensePlate: string;
  seats: number;
}

export function getProfileValues(profile: Profile | null): ProfileValues {
  const { carMake, carModel, carColor, mpg, licensePlate, seats } = profile ?? {};
  return {
    photo: profile?.photoUrl ? 'saved' : null,
    firstName: profile?.firstName ?? '',
    home: profile && getHomePlace(profile),
    hasCar: [carMake, carModel, carColor, mpg, licensePlate, seats].some(Boolean),
    carMake: carMake ?? '',
    carModel: carModel ?? '',
    carColor: carColor ?? null,
    mpg: mpg?.toString() ?? '',
    licensePlate: licensePlate ?? '',
    seats: seats ?? DEFAULT_SEAT_COUNT,
  };
}

/** Text is sent as typed; the server normalizes it and clears the car fields that are omitted. */
export function buildProfileUpdate(values: ProfileValues, locale: Language): ProfileUpdate {
  const { photo: _photo, firstName, home, hasCar, ...car } = values;
  if (home === null) throw new Error('values.home must not be null after validation');
  return {
    firstName,
    locale,
    homeLabel: home.label,
    homeLat: home.lat,
    homeLng: home.lng,
    ...(hasCar && car),
  };
}
