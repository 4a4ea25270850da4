import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Text } from '../content/Text';
import { ListRow } from '../layout/ListRow';
import { Row } from '../layout/Stack';
import { IconButton } from './IconButton';

interface StepperRowProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

/** A ListGroup row that changes an integer by one. */
export function StepperRow(props: StepperRowProps) {
  const { label, value, minimum, maximum, onChange } = props;
  const { t } = useTranslation();
  const changeValue = (nextValue: number): void => {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
  };

  return (
    <ListRow
      title={label}
      trailing={
        <Row gap="xs">
          <IconButton
            variant="tinted"
            icon={Minus}
            label={t('stepper.decrease', { label })}
            isDisabled={value <= minimum}
            onPress={() => changeValue(value - 1)}
          />
          <Text variant="header" align="center" style={styles.value}>
            {value}
          </Text>
          <IconButton
            variant="tinted"
            icon={Plus}
            label={t('stepper.increase', { label })}
            isDisabled={value >= maximum}
            onPress={() => changeValue(value + 1)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 30 } });
