import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Touchable } from '../../components';
import type { CarColor } from '../../services/api';
import { carColors, createThemedStyles, radius, sizes } from '../../theme';
import { FieldGroup } from './FieldGroup';
import type { ProfileValues } from './profileValues';

const COLOR_NAMES = Object.keys(carColors) as CarColor[];

/** A grid of color swatches. Pressing the selected one clears it. */
export function CarColorField({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation(['profile', 'common']);
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'carColor' }).field;
  const label = t('car.color');

  return (
    <FieldGroup label={value ? `${label} · ${t(`common:carColors.${value}`)}` : label}>
      <Row isWrapping role="radiogroup" aria-label={label} justify="space-between">
        {COLOR_NAMES.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`common:carColors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color === value ? null : color)}
            style={styles.cell}
          >
            <View style={[styles.ring, color === value && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: carColors[color] }]} />
            </View>
          </Touchable>
        ))}
      </Row>
    </FieldGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { width: '16%', alignItems: 'center', paddingVertical: 2 },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selectedRing: { borderWidth: 2, borderColor: colors.primary },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
