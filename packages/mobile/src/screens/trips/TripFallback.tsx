import { useTranslation } from 'react-i18next';

import {
  FormSkeleton,
  Header,
  NotFoundState,
  QueryContent,
  Screen,
  type QueryResult,
} from '../../components';
import type { TripPage } from '../../services/api';

interface TripFallbackProps {
  title: string;
  query: QueryResult<TripPage>;
}

/** The loading, error or not-found state of a screen whose trip is missing from `query`. */
export function TripFallback({ title, query }: TripFallbackProps) {
  const { t } = useTranslation('trips');
  return (
    <Screen query={query} header={<Header title={title} />}>
      <QueryContent query={query} skeleton={<FormSkeleton />}>
        {() => (
          <NotFoundState title={t('myTrip.notFoundTitle')} message={t('myTrip.notFoundMessage')} />
        )}
      </QueryContent>
    </Screen>
  );
}
