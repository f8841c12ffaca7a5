import {onCall} from 'firebase-functions/https';
import type {
  CallableFunction,
  CallableOptions,
  CallableRequest,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {onSchedule} from 'firebase-functions/scheduler';
import type {
  ScheduleFunction,
  ScheduleOptions,
} from 'firebase-functions/scheduler';
import {FUNCTIONS_REGION} from '../../lib/Domain/functionsRegion';
import type {ServerApi} from '../../types/server';
import {deleteAccount} from './account/deleteAccount';
import {rescheduleDigest} from './digest/rescheduleDigest';
import {sendDigests} from './digest/sendDigests';
import type {MessageSender} from './messaging/messageSender';
import {analyseText} from './notices/analyseText';
import type {NoticeExtractor} from './notices/noticeExtractor';
import {
  removePhone,
  requestPhoneCode,
  verifyPhoneCode,
} from './phone/phoneHandlers';
import type {ServerContext} from './shared/serverContext';
import {purgeDeletedRecords} from './sync/purgeDeletedRecords';
import {syncPull, syncPush} from './sync/syncHandlers';

/** Getters, because a secret can be read only while a function runs. */
export interface ServerDependencies {
  /** Bound to the functions that call a getter other than `loadContext`. */
  secrets: CallableOptions['secrets'];
  loadContext(): Promise<ServerContext>;
  getNoticeExtractor(): NoticeExtractor;
  getPhoneHashKey(): string;
  getPhoneCodeSender(): MessageSender;
  getDigestSender(): MessageSender;
}

type Callable = CallableFunction<unknown, Promise<unknown>>;

export type ServerFunctions = Record<keyof ServerApi, Callable> &
  Record<'sendDigest' | 'purgeDeletedRecords', ScheduleFunction>;

const BASE_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  maxInstances: 10,
} as const;

// Shorter than the digest's retry delay, so a run cannot outlive its own claims.
const JOB_TIMEOUT_SECONDS = 540;

export function createFunctions({
  secrets,
  loadContext,
  getNoticeExtractor,
  getPhoneHashKey,
  getPhoneCodeSender,
  getDigestSender,
}: ServerDependencies): ServerFunctions {
  function defineCallable(
    options: CallableOptions,
    handler: (
      context: ServerContext,
      request: CallableRequest,
    ) => Promise<unknown>,
  ): Callable {
    return onCall({...BASE_OPTIONS, ...options}, async request =>
      handler(await loadContext(), request),
    );
  }

  function defineJob(
    options: ScheduleOptions,
    handler: (context: ServerContext) => Promise<unknown>,
  ): ScheduleFunction {
    return onSchedule(
      {...BASE_OPTIONS, timeoutSeconds: JOB_TIMEOUT_SECONDS, ...options},
      async () => {
        const summary = await handler(await loadContext());
        logger.info('The scheduled job finished', {summary});
      },
    );
  }

  return {
    analyseText: defineCallable(
      {secrets, timeoutSeconds: 60},
      (context, request) => analyseText(context, getNoticeExtractor(), request),
    ),
    syncPull: defineCallable({}, syncPull),
    syncPush: defineCallable({}, (context, request) =>
      syncPush(context, request, userId => rescheduleDigest(context, userId)),
    ),
    requestPhoneCode: defineCallable({secrets}, (context, request) =>
      requestPhoneCode(
        context,
        getPhoneHashKey(),
        getPhoneCodeSender(),
        request,
      ),
    ),
    verifyPhoneCode: defineCallable({secrets}, (context, request) =>
      verifyPhoneCode(context, getPhoneHashKey(), request),
    ),
    removePhone: defineCallable({}, removePhone),
    deleteAccount: defineCallable({timeoutSeconds: 300}, deleteAccount),
    sendDigest: defineJob({schedule: '* * * * *', secrets}, context =>
      sendDigests(context, getDigestSender),
    ),
    purgeDeletedRecords: defineJob(
      {schedule: '0 4 * * *', timeZone: 'Asia/Seoul'},
      purgeDeletedRecords,
    ),
  };
}
