import { useTranslation } from 'react-i18next';

import {
  ErrorNotice,
  ListGroup,
  ListRow,
  Section,
  Skeleton,
  SkeletonBlock,
  SwitchRow,
} from '../../components';
import { getErrorMessage, type NotificationType } from '../../services/api';
import { radius } from '../../theme';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import type { NotificationPrefsControl } from './useNotificationPrefs';

const NOTIFICATION_TYPES: readonly NotificationType[] = [
  'match',
  'request',
  'response',
  'message',
  'setoff',
  'settled',
];

/** The permission notice, a switch for each notification type, and the email switch. */
export function NotificationSection(props: NotificationPrefsControl) {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('notifications.title')}>
      <NotificationPermissionNotice />
      <NotificationSwitches {...props} />
    </Section>
  );
}

function NotificationSwitches({ query, setPref }: NotificationPrefsControl) {
  const { t } = useTranslation('settings');
  const { currentData: prefs, error, isFetching, refetch } = query;

  if (!prefs && error !== undefined && !isFetching) {
    return <ErrorNotice message={getErrorMessage(error)} onRetry={refetch} />;
  }
  if (!prefs) {
    return (
      <Skeleton>
        <ListGroup>
          {NOTIFICATION_TYPES.map(type => (
            <ListRow
              key={type}
              title={t(`notifications.types.${type}`)}
              trailing={<SkeletonBlock width={51} height={31} borderRadius={radius.full} />}
            />
          ))}
        </ListGroup>
      </Skeleton>
    );
  }
  return (
    <>
      <ListGroup>
        {NOTIFICATION_TYPES.map(type => (
          <SwitchRow
            key={type}
            requiresNetwork
            label={t(`notifications.types.${type}`)}
            value={prefs[type]}
            onChange={isEnabled => setPref(type, isEnabled)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          requiresNetwork
          label={t('notifications.email')}
          subtitle={t('notifications.emailHint')}
          value={prefs.email}
          onChange={isEnabled => setPref('email', isEnabled)}
        />
      </ListGroup>
    </>
  );
}
