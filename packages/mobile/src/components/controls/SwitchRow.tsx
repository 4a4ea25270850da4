import { Switch } from 'react-native';

import { useIsOnline } from '../../hooks';
import { spacing, useTheme } from '../../theme';
import type { IconComponent } from '../content/Icon';
import { ListRow } from '../layout/ListRow';

interface SwitchRowProps {
  label: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  requiresNetwork?: boolean;
}

/** A ListGroup row with the system switch. */
export function SwitchRow(props: SwitchRowProps) {
  const { label, subtitle, icon, value, onChange, isDisabled = false, requiresNetwork } = props;
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled || (requiresNetwork && !isOnline)}
          hitSlop={spacing.s}
          trackColor={{ false: colors.borderStrong, true: colors.primaryFill }}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}
