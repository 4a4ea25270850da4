// The shape of the screen catalog.
import type { RootStackParamList, TabParamList } from '../../packages/mobile/src/navigation/types';
import type { Language, PermissionStatus } from '../../packages/mobile/src/platform/common';
import type { Login, SampleData } from './sampleData';
import type { ScreenDriver } from './ScreenDriver';
import type { TextKey } from './texts';

export interface Display {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
  hasBasemap: boolean;
  deviceScaleFactor?: number;
}

export interface ResponseStub {
  /** Matches a request as `GET /trips`, or a frame as `SEND message.send`, which closes the socket. */
  request: RegExp;
  /** `pending` never responds, and `unreachable` fails the connection. */
  result: 'pending' | 'unreachable' | 404 | 500;
}

export interface ScreenState<Params = object | undefined> {
  /** Defaults to `jordan`. Null is signed out. */
  login?: Login | null;
  getParams?: (data: SampleData) => Params;
  /** Of both location and notifications. Defaults to `granted`. */
  permission?: PermissionStatus;
  stub?: ResponseStub;
  /** Runs once the screen is open. States share a database, so it must be repeatable. */
  runSteps?: (driver: ScreenDriver) => Promise<unknown>;
  /** A visible text or an accessible name, which shows that the state was reached. */
  expectedText: TextKey;
  /** Set by the builders in catalog/states.ts, whose states look alike on every screen. */
  isGeneric?: boolean;
}

type ParamList = Omit<RootStackParamList, 'Tabs'> & TabParamList;

/** The states of each route, by name. A route without an entry fails the type check. */
export type Catalog = {
  [Name in keyof ParamList]: Record<string, ScreenState<ParamList[Name]>>;
};

export interface CatalogEntry {
  /** The screen and its state, such as `Ride-live`. */
  name: string;
  isGeneric: boolean;
  open: (driver: ScreenDriver) => Promise<unknown>;
}
