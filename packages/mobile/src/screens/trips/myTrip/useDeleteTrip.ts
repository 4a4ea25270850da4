import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { usePlatform } from '../../../platform';
import { api, type Trip } from '../../../services/api';
import { useAppDispatch } from '../../../store';
import { removeCachedTrip } from '../tripCache';
import { useCancellationWarning } from './useCancellationWarning';

/**
 * Deletes a trip after a confirmation. The trip leaves the cache first, so that no screen refetches
 * its matches; `deletedTrip` lets the calling screen render it until that screen has closed.
 */
export function useDeleteTrip() {
  const { t } = useTranslation('trips');
  const { dialogs } = usePlatform();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast, showErrorToast } = useToast();
  const formatWarning = useCancellationWarning();
  const [sendDelete] = api.useDeleteTripMutation();
  const [deletedTrip, setDeletedTrip] = useState<Trip>();

  const deleteTrip = async (trip: Trip): Promise<void> => {
    const warning = formatWarning({
      rideCount: trip.upcomingRideCount,
      requestCount: trip.pendingRequestCount,
    });
    const isConfirmed = await dialogs.confirm({
      title: t('delete.title'),
      message: warning || t('delete.message'),
      confirmLabel: t('delete.action'),
      cancelLabel: t('delete.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setDeletedTrip(trip);
    const cachePatch = dispatch(removeCachedTrip(trip.id));
    try {
      await sendDelete({ tripId: trip.id }).unwrap();
      showToast(t('delete.done'));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      cachePatch.undo();
      setDeletedTrip(undefined);
      showErrorToast(error);
    }
  };

  return { deleteTrip, deletedTrip };
}
