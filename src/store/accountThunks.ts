import { generatedApi, type Issuer } from '../api/generated/api';
import type { AppThunk } from './createAppStore';
import { discardLocalContributions } from './localMedia';
import {
  accountReceived,
  selectCurrentUser,
  selectSessionToken,
  sessionEnded,
  sessionStarted,
} from './slices/sessionSlice';

const { endpoints, util } = generatedApi;

/** Keeps challenges and tokens out of the API cache. */
const UNTRACKED = { track: false };

/** Creates an account if `displayName` is given, and otherwise signs in to an existing one. */
export function signInWithPasskey(displayName?: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { passkeys }) => {
    const { challengeId, options } = await dispatch(
      endpoints.createPasskeyChallenge.initiate(
        { passkeyChallengeRequest: { displayName } },
        UNTRACKED,
      ),
    ).unwrap();
    const credential = await (displayName === undefined
      ? passkeys.getCredential(options)
      : passkeys.createCredential(options));
    const session = await dispatch(
      endpoints.verifyPasskey.initiate(
        { passkeyVerification: { challengeId, credential } },
        UNTRACKED,
      ),
    ).unwrap();
    dispatch(sessionStarted(session));
  };
}

export function signInWithIssuer({
  id,
  issuer,
  clientId,
  iosClientId,
}: Issuer): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { oidc }) => {
    const { challengeId, nonce } = await dispatch(
      endpoints.createFederatedChallenge.initiate(undefined, UNTRACKED),
    ).unwrap();
    const idToken = await oidc.requestIdToken({ issuer, clientId, iosClientId, nonce });
    const federatedVerification = { issuerId: id, challengeId, idToken };
    const session = await dispatch(
      endpoints.verifyFederatedIdentity.initiate({ federatedVerification }, UNTRACKED),
    ).unwrap();
    dispatch(sessionStarted(session));
  };
}

/** Reads the role, name and suspension again. A failure leaves the stored values in place. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectSessionToken(getState()) === null) {
      return;
    }
    const { data, isSuccess } = await dispatch(
      endpoints.getAccount.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
    if (isSuccess) {
      dispatch(accountReceived(data));
    }
  };
}

export function renameAccount(displayName: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const account = await dispatch(
      endpoints.updateAccount.initiate({ accountUpdate: { displayName } }, UNTRACKED),
    ).unwrap();
    dispatch(accountReceived(account));
  };
}

function clearAccountState(): AppThunk {
  return dispatch => {
    dispatch(sessionEnded());
    dispatch(util.resetApiState());
  };
}

/** Succeeds offline too: the device discards the token even if the server cannot revoke it. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(endpoints.signOut.initiate(undefined, UNTRACKED));
    dispatch(clearAccountState());
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const user = selectCurrentUser(getState());
    await dispatch(endpoints.deleteAccount.initiate(undefined, UNTRACKED)).unwrap();
    dispatch(clearAccountState());
    if (user !== null) {
      dispatch(discardLocalContributions(user.id));
    }
  };
}
