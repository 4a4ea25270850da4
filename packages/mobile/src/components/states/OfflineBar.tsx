import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { FIXED_CONTENT_FONT_SCALE, MaxFontScaleContext, useIsOnline } from '../../hooks';
import { useFormatters } from '../../i18n';
import { isConnectionError, isNotFoundError } from '../../services/api';
import { Notice } from '../feedback/Notice';
import type { QueryResult } from './queryResult';

interface OfflineBarProps {
  query?: QueryResult<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** Visible while the device is offline, or while cached data is shown after a failed refetch. */
export function OfflineBar({ query, style }: OfflineBarProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  const { error, currentData } = query ?? {};
  const updatedAt = currentData === undefined ? undefined : query?.fulfilledTimeStamp;
  const isStale = updatedAt !== undefined && error !== undefined && !isNotFoundError(error);
  if (isOnline && !isStale) return null;

  const isOffline = !isOnline || isConnectionError(error);
  const details =
    query && updatedAt !== undefined
      ? {
          message: t('offline.dataAge', { time: formatTimestamp(updatedAt) }),
          action: { label: t('actions.retry'), onPress: query.refetch },
        }
      : { message: t('offline.noData') };

  return (
    <MaxFontScaleContext value={FIXED_CONTENT_FONT_SCALE}>
      <Notice
        {...details}
        isAlert
        tone="warning"
        icon={isOffline ? WifiOff : CircleAlert}
        title={isOffline ? t('offline.title') : t('errors.refresh')}
        style={style}
      />
    </MaxFontScaleContext>
  );
}
