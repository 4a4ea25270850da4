import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Row } from '../layout/Stack';
import { Text } from './Text';

/** The app icon beside the app's name. */
export function Logo() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="m">
      <View aria-hidden>
        <Svg width={34} height={34} viewBox="0 0 34 34">
          <Rect width={34} height={34} rx={9} fill={colors.brand} />
          <Path
            d="M10.5 26.5V15a4 4 0 0 1 4-4H26"
            fill="none"
            stroke={colors.onFill}
            strokeWidth={4.2}
            strokeLinecap="round"
          />
          <Circle cx={21.5} cy={22} r={3.6} fill={colors.brandAccent} />
        </Svg>
      </View>
      <Text variant="header">{t('appName')}</Text>
    </Row>
  );
}
