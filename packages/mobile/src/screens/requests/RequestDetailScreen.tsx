// One request. Its list item is shown until the response arrives, and offline.

import { useTranslation } from 'react-i18next';

import { DetailSkeleton, Header, NotFoundState, QueryContent, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { api, isNotFoundError, selectListedRequest } from '../../services/api';
import { useAppSelector } from '../../store';
import { RequestView } from './request/RequestView';

export function RequestDetailScreen({ navigation, route }: RootScreenProps<'RequestDetail'>) {
  const { requestId, stop = 'meeting' } = route.params;
  const { t } = useTranslation('requests');
  const query = api.useGetRequestQuery({ requestId });
  const listedRequest = useAppSelector(state => selectListedRequest(state, requestId));
  const request = query.currentData ?? listedRequest;

  if (request && !isNotFoundError(query.error)) {
    return (
      <RequestView
        key={requestId}
        request={request}
        query={{ ...query, currentData: request }}
        visibleStop={stop}
        onShowStop={nextStop => navigation.setParams({ stop: nextStop })}
      />
    );
  }
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      <QueryContent
        query={query}
        skeleton={<DetailSkeleton />}
        notFound={<NotFoundState title={t('detail.notFoundTitle')} />}
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}
