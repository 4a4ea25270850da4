import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform';
import { avatarColors, radius, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Null is a deleted account. `photoUrl` is a signed path under the API URL. */
  user: { firstName: string; photoUrl?: string | null } | null;
  size?: number;
  /** A picked photo that is not uploaded yet; takes precedence over `user.photoUrl`. */
  localPhotoUri?: string;
}

function getAvatarColors(firstName: string) {
  const hash = [...firstName].reduce(
    (sum, character, index) => sum + character.charCodeAt(0) * (index + 1),
    0,
  );
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}

/** A photo over a tinted initial, which stays visible while the photo loads or if it fails. */
export function Avatar({ user, size = 44, localPhotoUri }: AvatarProps) {
  const { t } = useTranslation();
  const { apiUrl } = usePlatform();
  const { colors } = useTheme();
  const frame = [styles.frame, { width: size, height: size }];

  if (user === null) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('formerMember')}
        style={[frame, { backgroundColor: colors.control }]}
      >
        <Icon icon={UserRound} size={size / 2} color="textMuted" />
      </View>
    );
  }

  const { background, text } = getAvatarColors(user.firstName);
  const uri = localPhotoUri ?? (user.photoUrl ? `${apiUrl}${user.photoUrl}` : null);
  return (
    <View aria-hidden style={[frame, { backgroundColor: background }]}>
      <Text
        variant="header"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.41, lineHeight: size * 0.5 }}
      >
        {[...user.firstName][0]?.toUpperCase()}
      </Text>
      {/* Without the key, a recycled row shows its previous user's photo until this one loads. */}
      {uri !== null && <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
