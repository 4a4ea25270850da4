import { useTranslation } from 'react-i18next';

import { IntersectionMarker, MapSheetScreen, Text, type QueryResult } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { RideRequest, Role } from '../../../services/api';
import { useChatPrefetch } from '../../chat';
import { NeighborFacts, NeighborHeader, NeighborMenuButton } from '../NeighborProfile';
import { getDropOffPoint, getMeetingPoint } from '../stops';
import { ClosedRequestButtons } from './ClosedRequestButtons';
import { CounterRequestLink, RequestButtons } from './RequestButtons';
import { RequestOutcome } from './RequestOutcome';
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
  const { formatIntersection } = useFormatters();
  const actions = useRequestActions(request);
  useChatPrefetch({ neighbor, requestId: request.id });
  const stop =
    (visibleStop === 'dropOff' ? getDropOffPoint(request) : null) ?? getMeetingPoint(request);
  const neighborRole = getNeighborRole(request);

  return (
    <MapSheetScreen
      query={query}
      mapRatio={0.35}
      mapLabel={t('detail.map', { intersection: formatIntersection(stop.label) })}
      framedPoints={[stop]}
      overlays={<IntersectionMarker coordinates={stop} label={stop.label} />}
      actions={<NeighborMenuButton variant="floating" neighbor={neighbor} requestId={request.id} />}
      footer={
        status === 'pending' ? (
          <RequestButtons request={request} actions={actions} />
        ) : (
          <ClosedRequestButtons request={request} />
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
      <RequestOutcome request={request} />
      <RequestNote note={request.note} />
      <RequestStops request={request} visibleStop={visibleStop} onShowStop={onShowStop} />
      {status !== 'accepted' && <RequestDates request={request} actions={actions} />}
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
