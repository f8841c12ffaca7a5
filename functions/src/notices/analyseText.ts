import {type} from 'arktype';
import type {CallableRequest} from 'firebase-functions/https';
import {getZonedDate} from '../../../lib/Domain/dates';
import {timezoneSchema} from '../../../lib/Domain/fieldSchemas';
import {MAX_NOTICE_LENGTH} from '../../../lib/Domain/limits';
import type {AnalyseTextResponse} from '../../../lib/Domain/Notice/noticeDraft';
import {parseRequestData, requireUserId} from '../shared/requestGuards';
import type {ServerContext} from '../shared/serverContext';
import {analyseNotice} from './analyseNotice';
import {consumeAnalysisQuota} from './analysisQuota';
import type {NoticeExtractor} from './noticeExtractor';

const requestSchema = type({
  text: type('string').atMostLength(MAX_NOTICE_LENGTH),
  timezone: timezoneSchema,
});

export async function analyseText(
  context: ServerContext,
  extractor: NoticeExtractor,
  request: CallableRequest,
): Promise<AnalyseTextResponse> {
  const userId = requireUserId(request);
  const {text, timezone} = parseRequestData(requestSchema, request.data);
  await consumeAnalysisQuota(context, userId);
  return analyseNotice(
    extractor,
    text,
    getZonedDate(context.getNow(), timezone),
  );
}
