// Loads what the request form needs: the match, the user's own trip and the offer to replace.

import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { CardSkeletons, MapSheetScreen, QueryContent, type QueryResult } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { api, isNotFoundError, selectListedRequest } from '../../services/api';
import { useAppSelector } from '../../store';
import { useMyTrip } from '../trips';
import { FORM_MAP_RATIO, RequestForm } from './form/RequestForm';
import { MatchNotFound } from './MatchNotFound';

export function RequestFormScreen({ route }: RootScreenProps<'RequestForm'>) {
  const { myTripId, tripId, rideDate, replacesRequestId: offerId } = route.params;
  const { t } = useTranslation('requests');
  const matchQuery = api.useGetMatchQuery({ myTripId, tripId });
  const { query: tripQuery, trip: myTrip } = useMyTrip(myTripId);
  const listedOffer = useAppSelector(state => selectListedRequest(state, offerId));
  const offerQuery = api.useGetRequestQuery(
    offerId && !listedOffer ? { requestId: offerId } : skipToken,
  );
  const offer = listedOffer ?? offerQuery.currentData;
  const match = isNotFoundError(matchQuery.error) ? undefined : matchQuery.currentData;

  if (match && myTrip && (offer || !offerId)) {
    return <RequestForm match={match} myTrip={myTrip} myTripDate={rideDate} offer={offer} />;
  }

  const getIncompleteQuery = (): QueryResult<unknown> => {
    if (!match) return matchQuery;
    return myTrip ? offerQuery : tripQuery;
  };

  return (
    <MapSheetScreen
      mapRatio={FORM_MAP_RATIO}
      mapLabel={t('form.map')}
      framedPoints={myTrip ? [{ lat: myTrip.originLat, lng: myTrip.originLng }] : []}
    >
      <QueryContent query={getIncompleteQuery()} notFound={<MatchNotFound />}>
        {() => <CardSkeletons />}
      </QueryContent>
    </MapSheetScreen>
  );
}
