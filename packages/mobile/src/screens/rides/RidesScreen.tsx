import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '../../components';

export function RidesScreen() {
  const { t } = useTranslation();
  return <Screen header={<LargeHeader title={t('tabs.rides')} />} />;
}
