import { useRef, useState } from 'react';

import { useIsOnline } from '../../hooks';

export interface ActionControlProps {
  /** While a returned promise is pending, the control shows progress and ignores presses. */
  onPress: () => unknown;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the control while the device is offline. Set it on every write. */
  requiresNetwork?: boolean;
}

/** The busy, disabled and press behavior that Button, IconButton and Chip share. */
export function useActionControl(props: ActionControlProps) {
  const { onPress, isLoading = false, isDisabled = false, requiresNetwork = false } = props;
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  const handlePress = (): void => {
    if (isLoading || isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  };

  return {
    handlePress,
    isBusy: isLoading || isPending,
    isDisabled: isDisabled || (requiresNetwork && !isOnline),
  };
}
