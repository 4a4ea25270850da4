import { Switch } from 'react-native';

import { useIsOnline } from '../../hooks';
import { spacing, useTheme } from '../../theme';
import { ListRow } from '../layout/ListRow';

interface SwitchRowProps {
  label: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  requiresNetwork?: boolean;
}

/** A ListGroup row with the system switch. */
export function SwitchRow(props: SwitchRowProps) {
  const { label, subtitle, value, onChange, requiresNetwork } = props;
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={requiresNetwork && !isOnline}
          hitSlop={spacing.s}
          trackColor={{ false: colors.borderStrong, true: colors.primaryFill }}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}
