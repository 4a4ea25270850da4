// Lets the screen catalog open any screen for every account.
import type { ReactElement } from 'react';
import { flushSync } from 'react-dom';
import type { Root } from 'react-dom/client';

import { navigationRef } from '../src/navigation/navigationRef';
import { api } from '../src/services/api';
import { endSession, setLanguage, startSession, type AppStore } from '../src/store';
import { applyFontScale } from './fakes/fontScale';
import type { PreviewController } from './previewController';

export function createPreviewController(
  root: Root,
  app: ReactElement,
  { dispatch }: AppStore,
): PreviewController {
  return {
    applyFontScale,
    async restartApp({ language, sessionToken, routes }) {
      flushSync(() => root.render(null));
      dispatch(endSession());
      dispatch(setLanguage(language));
      if (sessionToken) dispatch(startSession(sessionToken));
      // The account determines which routes exist.
      if (routes) await dispatch(api.endpoints.getMe.initiate()).unwrap();
      flushSync(() => root.render(app));
      while (!navigationRef.isReady()) await new Promise(resolve => setTimeout(resolve));
      if (routes) navigationRef.resetRoot({ routes });
    },
  };
}
