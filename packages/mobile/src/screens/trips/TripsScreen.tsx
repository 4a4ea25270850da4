import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '../../components';

export function TripsScreen() {
  const { t } = useTranslation();
  return <Screen header={<LargeHeader title={t('tabs.trips')} />} />;
}
