import { View } from 'react-native';

import { splitIntersectionLabel, useFormatters } from '../../i18n';
import { createThemedStyles, fonts } from '../../theme';
import { Text } from './Text';

interface StreetSignsProps {
  /** An intersection label such as "York Blvd & Avenue 50"; any other text gives one sign. */
  label: string;
  size?: 'regular' | 'large';
}

/** An intersection drawn as Los Angeles street signs on a pole, which is centered horizontally. */
export function StreetSigns({ label, size = 'regular' }: StreetSignsProps) {
  const styles = useStyles();
  const { formatIntersection } = useFormatters();
  return (
    <View accessible role="img" aria-label={formatIntersection(label)} style={styles.container}>
      {splitIntersectionLabel(label).map((streetName, index) => (
        <View key={index} style={[styles.sign, index === 0 ? styles.upperSign : styles.lowerSign]}>
          <View style={styles.outline}>
            <Text
              variant={size === 'large' ? 'subheader' : 'captionStrong'}
              color="onFill"
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.name, size === 'large' && styles.largeName]}
            >
              {streetName}
            </Text>
          </View>
        </View>
      ))}
      <View style={styles.pole} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', flexShrink: 1, maxWidth: 200, paddingHorizontal: 6 },
  sign: { maxWidth: '100%', padding: 1.5, borderRadius: 6, backgroundColor: colors.streetSign },
  upperSign: { right: 3 },
  lowerSign: { left: 6, marginTop: 2 },
  outline: { borderWidth: 1, borderRadius: 4.5, borderColor: colors.onFill },
  name: { fontFamily: fonts.bold, paddingHorizontal: 8, paddingVertical: 0.5 },
  largeName: { paddingHorizontal: 11, paddingVertical: 2.5 },
  pole: { width: 3, height: 14, backgroundColor: colors.streetSignPole },
}));
