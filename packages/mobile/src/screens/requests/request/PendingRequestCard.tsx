import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Row, Stack, Text, Touchable } from '../../../components';
import { useUserName } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/types';
import type { RideRequest } from '../../../services/api';
import { spacing } from '../../../theme';
import { NeighborMenuButton } from '../NeighborProfile';
import { CounterRequestLink, RequestButtons } from './RequestButtons';
import { RequestDates, RequestNote, RequestStops, type StopKind } from './RequestTerms';
import { useRequestActions } from './useRequestActions';

/** A pending request in the list, with everything needed to answer it. */
export function PendingRequestCard({ request }: { request: RideRequest }) {
  const { neighbor, direction, fromRole } = request;
  const { t } = useTranslation(['requests', 'trips']);
  const navigation = useNavigation<RootNavigation>();
  const actions = useRequestActions(request);
  const title = t(`request.titles.${direction}.${fromRole}`, { name: useUserName()(neighbor) });
  const areas = { origin: request.originArea, destination: request.destArea };
  const openDetail = (stop: StopKind): void =>
    navigation.navigate('RequestDetail', { requestId: request.id, stop });

  return (
    <Card>
      <Row align="flex-start">
        <Touchable
          aria-label={`${title}, ${t('trips:spokenRoute', areas)}`}
          onPress={() => openDetail('meeting')}
          style={styles.header}
        >
          <Avatar user={neighbor} />
          <Stack flex={1}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {t('trips:route', areas)}
            </Text>
          </Stack>
        </Touchable>
        <View style={styles.menuButton}>
          <NeighborMenuButton variant="plain" neighbor={neighbor} />
        </View>
      </Row>
      <RequestNote note={request.note} />
      <RequestStops request={request} onShowStop={openDetail} />
      <RequestDates request={request} actions={actions} />
      <RequestButtons request={request} actions={actions} />
      <CounterRequestLink request={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  menuButton: { marginLeft: -spacing.xs, marginRight: -spacing.m },
});
