import { Router, urlencoded } from 'express';
import { renderConsentPage } from './consent-page.js';
import { encodeToken, type GoogleAccounts } from './google-accounts.js';

type Fields = Partial<Record<string, string>>;

export const STAND_IN_CLIENT = { id: 'skiffbook-dev', secret: 'skiffbook-dev-secret' };

export function createOAuthRoutes(accounts: GoogleAccounts): Router {
  const router = Router().use(urlencoded());

  router.get('/auth', (request, response) => {
    const { scope = '' } = request.query as Fields;
    response.send(renderConsentPage(scope.split(' ')));
  });

  router.post('/auth', (request, response) => {
    const { redirect_uri: redirectUri, state = '' } = request.query as Fields;
    const form = request.body as { email: string; decision: string; scope?: string | string[] };
    const scope = [form.scope ?? []].flat().join(' ');
    const query = new URLSearchParams({ state, scope });
    if (form.decision === 'allow') {
      accounts.getAccount(form.email).isRevoked = false;
      query.set('code', encodeToken({ type: 'code', email: form.email, scope }));
    } else {
      query.set('error', 'access_denied');
    }
    response.redirect(`${redirectUri}?${query.toString()}`);
  });

  router.post('/token', (request, response) => {
    const form = request.body as Fields;
    if (form.client_secret !== STAND_IN_CLIENT.secret) {
      return response.status(401).json({ error: 'invalid_client' });
    }
    const claims =
      form.grant_type === 'refresh_token'
        ? accounts.verifyToken(form.refresh_token, 'refresh')
        : accounts.verifyToken(form.code, 'code');
    if (!claims) return response.status(400).json({ error: 'invalid_grant' });
    const hasRefreshToken =
      claims.type === 'code' && accounts.getAccount(claims.email).issuesRefreshToken;
    return response.json({
      token_type: 'Bearer',
      expires_in: 3599,
      scope: claims.scope,
      access_token: encodeToken({ ...claims, type: 'access' }),
      refresh_token: hasRefreshToken ? encodeToken({ ...claims, type: 'refresh' }) : undefined,
    });
  });

  router.post('/revoke', (request, response) => {
    const claims = accounts.verifyToken(request.query.token, 'refresh');
    if (!claims) return response.status(400).json({ error: 'invalid_token' });
    accounts.getAccount(claims.email).isRevoked = true;
    return response.json({});
  });

  // Stands for a user who removes the app's access in their Google account.
  router.delete('/grants/:email', (request, response) => {
    accounts.getAccount(request.params.email).isRevoked = true;
    response.sendStatus(204);
  });

  return router;
}
