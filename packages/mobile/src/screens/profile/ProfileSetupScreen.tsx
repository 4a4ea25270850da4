import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '../../components';

export function ProfileSetupScreen() {
  const { t } = useTranslation('profile');
  return <Screen header={<LargeHeader title={t('setupTitle')} />} />;
}
