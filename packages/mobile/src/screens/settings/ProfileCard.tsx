import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Icon, Row, Stack, Text } from '../../components';
import { useFormatters } from '../../i18n';
import type { Profile } from '../../services/api';

export function ProfileCard({ profile, onPress }: { profile: Profile; onPress: () => void }) {
  const { t } = useTranslation('settings');
  const { formatCar } = useFormatters();
  const details = [profile.homeArea, formatCar(profile)].filter(Boolean);

  return (
    <Card
      accessibilityLabel={[t('editProfile'), profile.firstName, ...details].join(', ')}
      onPress={onPress}
    >
      <Row gap="m">
        <Avatar user={profile} size={48} />
        <Stack flex={1}>
          <Text variant="subheader">{profile.firstName}</Text>
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} size={18} strokeWidth={2} />
      </Row>
    </Card>
  );
}
