// A neighbor's public profile.

import Car from 'lucide-react-native/icons/car';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Footprints from 'lucide-react-native/icons/footprints';
import Handshake from 'lucide-react-native/icons/handshake';
import SteeringWheel from 'lucide-react-native/icons/steering-wheel';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Stack,
  Text,
  useActionMenu,
} from '../../components';
import { useUserName } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { PublicUser, Role } from '../../services/api';
import { useNeighborActions } from '../safety';

interface NeighborProfileProps {
  neighbor: PublicUser;
  neighborRole: Role;
}

export function NeighborHeader({ neighbor, neighborRole }: NeighborProfileProps) {
  const { t } = useTranslation(['requests', 'trips']);
  const { formatMonth } = useFormatters();
  const history: string[] = [t('neighbor.joined', { month: formatMonth(neighbor.joinedMonth) })];
  if (neighbor.completedRideCount > 0) {
    history.push(t('neighbor.rideCount', { count: neighbor.completedRideCount }));
  }

  return (
    <Row gap="m">
      <Avatar user={neighbor} size={60} />
      <Stack flex={1}>
        <Row isWrapping gap="xs" justify="space-between">
          <Text role="heading" variant="header">
            {neighbor.firstName}
          </Text>
          <Badge
            tone="primary"
            icon={neighborRole === 'driver' ? SteeringWheel : Footprints}
            label={t(`trips:match.roles.${neighborRole}`)}
          />
        </Row>
        <Text variant="caption" color="textMuted">
          {history.join(' · ')}
        </Text>
        {neighbor.isActiveThisWeek && (
          <Text variant="caption" color="success">
            {t('neighbor.active')}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

export function NeighborFacts({ neighbor, neighborRole }: NeighborProfileProps) {
  const { t } = useTranslation('requests');
  const car = useFormatters().formatCar(neighbor);
  const count = neighbor.ridesTogetherCount;
  return (
    <ListGroup>
      {neighborRole === 'driver' && car !== '' && (
        <ListRow icon={Car} title={car} titleVariant="small" />
      )}
      <ListRow
        icon={Handshake}
        title={count > 0 ? t('neighbor.ridesTogether', { count }) : t('neighbor.noRidesTogether')}
        titleVariant="small"
      />
    </ListGroup>
  );
}

interface NeighborMenuButtonProps {
  neighbor: PublicUser | null | undefined;
  requestId?: string;
  variant: 'plain' | 'floating';
}

/** Opens the menu with Report and Block; renders nothing when it would be empty. */
export function NeighborMenuButton({ neighbor, requestId, variant }: NeighborMenuButtonProps) {
  const { t } = useTranslation('requests');
  const showMenu = useActionMenu();
  const actions = useNeighborActions(neighbor, requestId);
  const name = useUserName()(neighbor ?? null);
  if (actions.length === 0) return null;
  return (
    <IconButton
      variant={variant}
      icon={Ellipsis}
      label={t('request.moreOptions', { name })}
      onPress={() => showMenu({ title: name, actions })}
    />
  );
}
