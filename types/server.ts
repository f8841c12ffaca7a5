import type {
  AnalyseTextRequest,
  AnalyseTextResponse,
} from '../lib/Domain/Notice/noticeDraft';
import type {
  RequestPhoneCodeRequest,
  VerifyPhoneCodeRequest,
  VerifyPhoneCodeResponse,
} from '../lib/Domain/phoneCode';
import type {Language} from '../lib/Domain/profile';
import type {
  SyncPullRequest,
  SyncPullResponse,
  SyncPushRequest,
  SyncPushResponse,
} from '../lib/Domain/Sync/protocol';
import type {Unsubscribe} from './gateways';

export interface AuthUser {
  id: string;
  email: string | null;
}

/** Every method rejects with a `ServerError`. */
export interface AuthGateway {
  /** Calls `listener` once the stored sign-in is restored, then on every change. */
  onUserChange(listener: (user: AuthUser | null) => void): Unsubscribe;
  signUpWithEmail(email: string, password: string): Promise<void>;
  signInWithEmail(email: string, password: string): Promise<void>;
  signInWithCustomToken(customToken: string): Promise<void>;
  sendPasswordReset(email: string, language: Language): Promise<void>;
  signOut(): Promise<void>;
}

/** The callable functions. Every method rejects with a `ServerError`. */
export interface ServerApi {
  analyseText(request: AnalyseTextRequest): Promise<AnalyseTextResponse>;
  syncPull(request: SyncPullRequest): Promise<SyncPullResponse>;
  syncPush(request: SyncPushRequest): Promise<SyncPushResponse>;
  requestPhoneCode(request: RequestPhoneCodeRequest): Promise<void>;
  verifyPhoneCode(
    request: VerifyPhoneCodeRequest,
  ): Promise<VerifyPhoneCodeResponse>;
  removePhone(): Promise<void>;
  deleteAccount(): Promise<void>;
}
