// The Rides tab.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen, UnderlinedTabs } from '../../components';
import { api, type RideListScope } from '../../services/api';
import { PastRides } from './list/PastRides';
import { UpcomingRides } from './list/UpcomingRides';

const SCOPES: RideListScope[] = ['upcoming', 'past'];

export function RidesScreen() {
  const { t } = useTranslation(['rides', 'common']);
  const [scope, setScope] = useState<RideListScope>('upcoming');
  const query = api.useListRidePagesInfiniteQuery({ scope });
  const tabs = SCOPES.map(value => ({ value, label: t(`list.${value}`) }));

  return (
    <Screen
      query={query}
      isScrollable={false}
      header={
        <LargeHeader title={t('common:tabs.rides')}>
          <UnderlinedTabs tabs={tabs} value={scope} onChange={setScope} />
        </LargeHeader>
      }
    >
      {scope === 'upcoming' ? <UpcomingRides query={query} /> : <PastRides query={query} />}
    </Screen>
  );
}
