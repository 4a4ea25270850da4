// Full-size states for content that failed to load or no longer exists.

import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useAnnouncement, useIsOnline } from '../../hooks';
import { getErrorMessage } from '../../services/api';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      illustration={isOnline ? 'trafficCone' : 'offline'}
      title={isOnline ? t('errors.loadTitle') : t('offline.emptyTitle')}
      message={message}
      action={{ label: t('actions.retry'), icon: RotateCw, variant: 'tinted', onPress: onRetry }}
    />
  );
}

/** The action defaults to going back. */
export function NotFoundState(props: Partial<Omit<EmptyStateProps, 'illustration'>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="search"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('actions.goBack'), variant: 'tinted', onPress: () => navigation.goBack() }}
      {...props}
    />
  );
}
