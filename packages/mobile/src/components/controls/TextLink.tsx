import { StyleSheet } from 'react-native';

import { opacity, sizes, type ColorName } from '../../theme';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';
import { useActionControl, type ActionControlProps } from './useActionControl';

export interface TextLinkProps extends ActionControlProps {
  label: string;
  color?: ColorName;
  trailingIcon?: IconComponent;
  role?: 'button' | 'link';
}

/** A small inline action without horizontal padding, such as "Next week". */
export function TextLink(props: TextLinkProps) {
  const { label, color = 'primary', trailingIcon, role } = props;
  const { handlePress, isBusy, isDisabled } = useActionControl(props);
  return (
    <Touchable
      role={role}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.link, (isDisabled || isBusy) && styles.disabled]}
    >
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={color} strokeWidth={2} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
  },
  disabled: { opacity: opacity.disabled },
});
