// Runs the real authorization code flow with PKCE, with an iframe in place of the system browser.
import createPkceChallenge from 'pkce-challenge';

import { OAUTH_CLIENT_ID, OAUTH_SCOPE, type AuthService } from '../../src/platform';
import { presentModal, SystemModal } from './SystemModal';
import { systemText } from './systemText';

const redirectUri = `${location.origin}/auth-callback.html`;

/** Resolves to the query of the redirect to `redirectUri`, or to null when the user cancels. */
function openAuthorizationPage(url: string): Promise<URLSearchParams | null> {
  return presentModal<URLSearchParams | null>(close => (
    <SystemModal variant="sheet" label={location.host} onDismiss={() => close(null)}>
      <header>
        <button onClick={() => close(null)}>{systemText.cancel}</button>
        <h2>{location.host}</h2>
      </header>
      <iframe
        name="authorization"
        title={location.host}
        src={url}
        onLoad={event => {
          const frameLocation = event.currentTarget.contentDocument?.location;
          if (frameLocation?.href.startsWith(redirectUri)) {
            close(new URLSearchParams(frameLocation.search));
          }
        }}
      />
    </SystemModal>
  ));
}

export function createFakeAuthService(apiUrl: string): AuthService {
  return {
    async authorize(language) {
      const challenge = await createPkceChallenge();
      const state = crypto.randomUUID();
      const nonce = crypto.randomUUID();
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: OAUTH_CLIENT_ID,
        scope: OAUTH_SCOPE,
        redirect_uri: redirectUri,
        code_challenge: challenge.code_challenge,
        code_challenge_method: 'S256',
        ui_locales: language,
        state,
        nonce,
      });
      const response = await openAuthorizationPage(`${apiUrl}/oauth/authorize?${query}`);
      if (response === null) {
        return null;
      }
      const code = response.get('code');
      if (code === null || response.get('state') !== state) {
        throw new Error(`Authorization failed: error=${response.get('error') ?? 'state_mismatch'}`);
      }
      return { code, codeVerifier: challenge.code_verifier, redirectUri, nonce };
    },
  };
}
