import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IntersectionMarker,
  MapSheetScreen,
  Notice,
  Text,
  type QueryResult,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import type { RootNavigation } from '../../../navigation/types';
import type { RideRequest, Role } from '../../../services/api';
import { NeighborFacts, NeighborHeader, NeighborMenuButton } from '../NeighborProfile';
import { getDropOffPoint, getMeetingPoint } from '../stops';
import { findCurrentRide } from './findCurrentRide';
import { CounterRequestLink, RequestButtons } from './RequestButtons';
import { RequestDates, RequestNote, RequestStops, type StopKind } from './RequestTerms';
import { useRequestActions } from './useRequestActions';

function getNeighborRole({ direction, fromRole }: RideRequest): Role {
  if (direction === 'incoming') return fromRole;
  return fromRole === 'driver' ? 'rider' : 'driver';
}

interface RequestViewProps {
  request: RideRequest;
  query: QueryResult<RideRequest>;
  visibleStop: StopKind;
  onShowStop: (stop: StopKind) => void;
}

/** One of a request's stops on a map, above its terms and the neighbor's profile. */
export function RequestView({ request, query, visibleStop, onShowStop }: RequestViewProps) {
  const { neighbor, status } = request;
  const { t } = useTranslation(['requests', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { formatIntersection } = useFormatters();
  const actions = useRequestActions(request);
  const stop =
    (visibleStop === 'dropOff' ? getDropOffPoint(request) : null) ?? getMeetingPoint(request);
  const neighborRole = getNeighborRole(request);
  const ride = findCurrentRide(request);

  const closedRequestButton = ride ? (
    <Button
      label={t('detail.openRide')}
      onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
    />
  ) : (
    <Button
      variant="tinted"
      label={t('common:actions.goBack')}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <MapSheetScreen
      query={query}
      mapRatio={0.35}
      mapLabel={t('detail.map', { intersection: formatIntersection(stop.label) })}
      framedPoints={[stop]}
      overlays={<IntersectionMarker coordinates={stop} label={stop.label} />}
      actions={<NeighborMenuButton variant="floating" neighbor={neighbor} />}
      footer={
        status === 'pending' ? (
          <RequestButtons request={request} actions={actions} />
        ) : (
          closedRequestButton
        )
      }
    >
      {neighbor ? (
        <NeighborHeader neighbor={neighbor} neighborRole={neighborRole} />
      ) : (
        <Text role="heading" variant="header">
          {t('common:formerMember')}
        </Text>
      )}
      {status !== 'pending' && (
        <Notice
          isAlert
          tone={ride ? 'success' : 'neutral'}
          icon={ride ? CircleCheck : Info}
          message={t(`detail.outcomes.${status}`)}
        />
      )}
      <RequestNote note={request.note} />
      <RequestStops request={request} visibleStop={visibleStop} onShowStop={onShowStop} />
      {!ride && <RequestDates request={request} actions={actions} />}
      {status === 'pending' && (
        <>
          <CounterRequestLink request={request} />
          {neighbor && <NeighborFacts neighbor={neighbor} neighborRole={neighborRole} />}
          <Text variant="caption" color="textMuted">
            {t('detail.expiry')}
          </Text>
        </>
      )}
    </MapSheetScreen>
  );
}
