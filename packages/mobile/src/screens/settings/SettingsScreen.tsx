import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '../../components';

export function SettingsScreen() {
  const { t } = useTranslation();
  return <Screen header={<LargeHeader title={t('tabs.settings')} />} />;
}
