import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { createThemedStyles, radius, useTheme } from '../../theme';
import { StreetSigns } from '../content/StreetSigns';
import { drawings } from './drawings';

const WIDTH = 132;
const HEIGHT = 116;

export type IllustrationName = keyof typeof drawings | 'streetSigns';

/** A small decorative drawing on a tinted background. */
export function Illustration({ name }: { name: IllustrationName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.background}>
      {name === 'streetSigns' ? (
        <StreetSigns label={`${t('illustration.origin')} & ${t('illustration.destination')}`} />
      ) : (
        <Svg width={WIDTH} height={HEIGHT}>
          {drawings[name](colors)}
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
}));
