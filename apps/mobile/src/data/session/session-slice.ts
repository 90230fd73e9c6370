import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Account, Session } from '@tebdila/domain/schemas/user';

export interface SessionState {
  token: string | null;
  /** The latest copy of `GET /me`, kept so that the app opens offline. */
  account: Account | null;
  /** True from a 401 until the sign-in screen has opened. */
  hasExpired?: boolean;
  /** The token of a signed-out session, kept until the server has revoked it. */
  unrevokedToken?: string | null;
}

const initialState: SessionState = { token: null, account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, { payload }: PayloadAction<Session>) => ({
      token: payload.token,
      account: payload.user,
    }),
    setAccount(state, { payload: account }: PayloadAction<Account>) {
      if (state.account?.id === account.id) {
        state.account = account;
      }
    },
    /** The server refused the token. Drafts and the outbox stay, for the same user's next sign-in. */
    expireSession: () => ({ ...initialState, hasExpired: true }),
    acknowledgeSessionExpiry(state) {
      state.hasExpired = false;
    },
    /** The user signed out or deleted the account. Their drafts and outbox are erased too. */
    endSession: () => initialState,
    setUnrevokedToken(state, { payload: token }: PayloadAction<string | null>) {
      state.unrevokedToken = token;
    },
  },
  selectors: {
    selectAccount: state => state.account,
    selectUserId: state => state.account?.id ?? null,
    selectIsSignedIn: state => state.token !== null,
  },
});

export const {
  startSession,
  setAccount,
  expireSession,
  acknowledgeSessionExpiry,
  endSession,
  setUnrevokedToken,
} = sessionSlice.actions;
export const { selectAccount, selectUserId, selectIsSignedIn } = sessionSlice.selectors;

export const isSessionClearingAction = isAnyOf(expireSession, endSession);
