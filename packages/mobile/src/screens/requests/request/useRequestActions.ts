import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useUserName } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/types';
import { usePlatform } from '../../../platform';
import { api, getErrorMessage, isApiError, type RideRequest } from '../../../services/api';
import { useAppDispatch } from '../../../store';
import { cacheRequest } from '../requestCache';
import { toggleDate } from '../toggleDate';

type ActionName = 'accept' | 'decline' | 'cancel';

export type RequestActions = ReturnType<typeof useRequestActions>;

/** The date selection of a pending request, and the writes that close it. */
export function useRequestActions(request: RideRequest) {
  const { id: requestId, rideDates, fullDates, bookedDates } = request;
  const { t } = useTranslation('requests');
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const { dialogs } = usePlatform();
  const { showToast, showErrorToast } = useToast();
  const name = useUserName()(request.neighbor);
  const [acceptRequest] = api.useAcceptRequestMutation();
  const [declineRequest] = api.useDeclineRequestMutation();
  const [cancelRequest] = api.useCancelRequestMutation();
  const [pendingAction, setPendingAction] = useState<ActionName>();
  const [failure, setFailure] = useState<{ action: ActionName; error: unknown }>();
  const [excludedDates, setExcludedDates] = useState<string[]>([]);
  const unselectedDates = [...excludedDates, ...fullDates, ...bookedDates];
  const selectedDates = rideDates.filter(date => !unselectedDates.includes(date));

  const mutations = {
    accept: () => acceptRequest({ requestId, body: { rideDates: selectedDates } }),
    decline: () => declineRequest({ requestId }),
    cancel: () => cancelRequest({ requestId }),
  };

  const sendAction = async (action: ActionName): Promise<void> => {
    setFailure(undefined);
    setPendingAction(action);
    try {
      const closedRequest = await mutations[action]().unwrap();
      const { rides } = closedRequest;
      dispatch(cacheRequest(closedRequest));
      showToast(
        action === 'accept'
          ? t('request.accepted', { name, count: rides.length })
          : t(`${action}.done`, { name }),
      );
      if (rides[0]) navigation.navigate('Ride', { rideId: rides[0].id });
    } catch (error) {
      // A conflict can mean that the request is closed, which unmounts its card and any notice.
      if (isApiError(error) && error.status === 409) showErrorToast(error);
      else setFailure({ action, error });
    }
    setPendingAction(undefined);
  };

  const confirmAction = async (action: 'decline' | 'cancel'): Promise<void> => {
    const isConfirmed = await dialogs.confirm({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`, { name }),
      confirmLabel: t(`${action}.confirm`),
      cancelLabel: t(`${action}.dismiss`),
      isDestructive: true,
    });
    if (isConfirmed) await sendAction(action);
  };

  const toggleSelectedDate = (date: string): void => {
    setFailure(undefined);
    setExcludedDates(toggleDate(excludedDates, date));
  };

  return {
    selectedDates,
    toggleSelectedDate,
    pendingAction,
    sendAction,
    confirmAction,
    errorMessage: failure && getErrorMessage(failure.error),
    retryAction: failure && (() => sendAction(failure.action)),
  };
}
