// Builds the states that every screen has if it loads or saves.
import type { TextKey } from '../texts';
import type { ScreenState } from '../types';

/** Returns the loading, error and offline states of `base`, whose data comes from `request`. */
export function buildQueryStates<Params>(base: ScreenState<Params>, request: RegExp) {
  return {
    loading: {
      ...base,
      isGeneric: true,
      stub: { request, result: 'pending' },
      expectedText: 'common.loading',
    },
    error: {
      ...base,
      isGeneric: true,
      stub: { request, result: 500 },
      expectedText: 'common.actions.retry',
    },
    offline: buildOfflineState(base),
  } satisfies Record<string, ScreenState<Params>>;
}

export function buildOfflineState<Params>(base: ScreenState<Params>): ScreenState<Params> {
  return {
    ...base,
    isGeneric: true,
    runSteps: async driver => {
      await base.runSteps?.(driver);
      await driver.device.setOffline(true);
    },
    expectedText: 'common.offline.title',
  };
}

export function buildNotFoundState<Params>(
  base: ScreenState<Params>,
  request: RegExp,
  expectedText: TextKey,
): ScreenState<Params> {
  return { ...base, isGeneric: true, stub: { request, result: 404 }, expectedText };
}

/** Returns the saving and failed states of `base`, in which `submitLabel` sends `request`. */
export function buildMutationStates<Params>(
  base: ScreenState<Params>,
  request: RegExp,
  submitLabel: TextKey,
) {
  const submitted = { ...buildPressedState(base, submitLabel, submitLabel), isGeneric: true };
  return {
    saving: { ...submitted, stub: { request, result: 'pending' } },
    saveError: {
      ...submitted,
      stub: { request, result: 'unreachable' },
      expectedText: 'common.errors.network',
    },
  } satisfies Record<string, ScreenState<Params>>;
}

/** Returns the state of `base` after a press on the button named `label`. */
export function buildPressedState<Params>(
  base: ScreenState<Params>,
  label: TextKey,
  expectedText: TextKey,
): ScreenState<Params> {
  return {
    ...base,
    runSteps: async driver => {
      await base.runSteps?.(driver);
      await driver.press(label);
    },
    expectedText,
  };
}
