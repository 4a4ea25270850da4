import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { usePlatform } from '../../platform';
import { api, getErrorMessage, getPagedItems } from '../../services/api';
import { endSession, useAppDispatch } from '../../store';

interface AccountDeletion {
  confirmDeletion: () => Promise<void>;
  errorMessage: string | undefined;
  isDeleting: boolean;
}

/** Confirms with the number of rides that get cancelled, deletes the account and ends the session. */
export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = usePlatform();
  const { showToast } = useToast();
  const upcomingRides = api.useListRidePagesInfiniteQuery({ scope: 'upcoming' });
  const [deleteMe, { error, isLoading }] = api.useDeleteMeMutation();

  const describeCancellations = (): string | undefined => {
    const { currentData, hasNextPage } = upcomingRides;
    if (!currentData || hasNextPage) return t('deletion.cancelledRidesUnknown');
    const count = getPagedItems(currentData).filter(ride => ride.state === 'scheduled').length;
    return count > 0 ? t('deletion.cancelledRides', { count }) : undefined;
  };

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t('deletion.confirmTitle'),
      message: [describeCancellations(), t('deletion.confirmMessage')].filter(Boolean).join(' '),
      confirmLabel: t('common:actions.delete'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteMe();
    if (result.error) return;
    dispatch(endSession());
    showToast(t('deletion.done'));
  };

  return { confirmDeletion, errorMessage: error && getErrorMessage(error), isDeleting: isLoading };
}
