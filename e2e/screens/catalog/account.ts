// Sign-in, the profile, settings and safety.
import type { Catalog, ScreenState } from '../types';
import {
  buildMutationStates,
  buildOfflineState,
  buildPressedState,
  buildQueryStates,
} from './states';

type State = ScreenState<undefined>;

const welcome: State = { login: null, expectedText: 'auth.headline' };
const setup: State = { login: 'alex', expectedText: 'profile.setup.title' };
const settings: State = { expectedText: 'settings.notifications.types.match' };
const profile: State = { login: 'marisol', expectedText: 'profile.edit.title' };
const editedProfile: State = {
  ...profile,
  runSteps: driver => driver.fillField('profile.firstName.label', 'Marisol '),
};
const fuelPrice: State = {
  runSteps: driver => driver.fillField('settings.fuelPrice.label', '4.8'),
  expectedText: 'settings.fuelPrice.heading',
};
const deletion: State = { expectedText: 'settings.deletion.unsettledTitle' };
const blockedUsers: State = { expectedText: 'safety.blocked.notice' };
const report: Catalog['Report'][string] = {
  getParams: ({ matches }) => ({
    userId: matches.driver.neighbor.id,
    firstName: matches.driver.neighbor.firstName,
  }),
  expectedText: 'safety.report.heading',
};
const filledReport: typeof report = {
  ...report,
  runSteps: driver => driver.press('safety.report.reasons.no_show', 'radio'),
};
const accountStates = buildQueryStates(settings, /^GET \/me$/);

export const ACCOUNT_SCREENS = {
  Welcome: { default: welcome, offline: buildOfflineState(welcome) },
  AccountLoading: {
    loading: { ...accountStates.loading, isGeneric: false },
    error: { ...accountStates.error, isGeneric: false },
  },
  ProfileSetup: {
    default: setup,
    invalid: buildPressedState(setup, 'common.actions.continue', 'profile.home.required'),
    offline: buildOfflineState(setup),
  },
  Settings: {
    default: settings,
    permissionDenied: {
      permission: 'denied',
      expectedText: 'settings.notifications.permissionDenied',
    },
    appearanceMenu: buildPressedState(
      settings,
      'settings.appearance.title',
      'settings.appearance.dark',
    ),
    confirmSignOut: buildPressedState(
      settings,
      'settings.signOut.action',
      'settings.signOut.message',
    ),
    ...buildQueryStates(settings, /^GET \/prefs/),
  },
  EditProfile: {
    default: profile,
    saved: buildPressedState(editedProfile, 'common.actions.save', 'profile.edit.saved'),
    confirmDiscard: buildPressedState(editedProfile, 'common.actions.back', 'common.discard.title'),
    offline: buildOfflineState(profile),
    ...buildMutationStates(editedProfile, /^PUT \/me/, 'common.actions.save'),
  },
  FuelPrice: {
    default: fuelPrice,
    offline: buildOfflineState(fuelPrice),
    ...buildMutationStates(fuelPrice, /^PATCH \/me/, 'common.actions.save'),
  },
  DeleteAccount: {
    default: deletion,
    confirm: buildPressedState(
      deletion,
      'settings.deletion.action',
      'settings.deletion.confirmTitle',
    ),
    ...buildQueryStates(deletion, /^GET \/balances/),
  },
  BlockedUsers: {
    default: blockedUsers,
    empty: { login: 'sam', expectedText: 'safety.blocked.emptyTitle' },
    ...buildQueryStates(blockedUsers, /^GET \/blocks/),
  },
  Report: {
    default: report,
    invalid: buildPressedState(report, 'safety.report.send', 'safety.report.reasonRequired'),
    unnamed: {
      login: 'marisol',
      getParams: ({ requests }) => ({ requestId: requests.formerMember.id }),
      expectedText: 'safety.report.unnamedNeighbor',
    },
    sent: buildPressedState(filledReport, 'safety.report.send', 'safety.report.sentTitle'),
    offline: buildOfflineState(report),
    ...buildMutationStates(filledReport, /^POST \/reports/, 'safety.report.send'),
  },
} satisfies Partial<Catalog>;
