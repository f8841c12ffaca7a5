/** @jest-environment node */
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {warn} from 'firebase-functions/logger';
import {analyseNotice} from '../../../functions/src/notices/analyseNotice';
import {createNoticeExtractor} from '../../../functions/src/notices/createNoticeExtractor';
import {createModelExtractor} from '../../../functions/src/notices/model/modelExtractor';
import {buildStatedCampaign, buildStatedDate, TODAY} from './support';

jest.mock('firebase-functions/logger', () => ({warn: jest.fn()}));

const TEXT = '들녘화로 체험단 방문 5/12';
const VISIT = buildStatedDate({month: 5, day: 12, quote: '5/12'});

let server;
let settings;
let requests;
let responders;

function respondWithJson(body, status = 200) {
  return response =>
    response
      .writeHead(status, {'content-type': 'application/json'})
      .end(JSON.stringify(body));
}

function respondWithMessage(message, finishReason = 'stop') {
  return respondWithJson({choices: [{message, finish_reason: finishReason}]});
}

function buildMessage(overrides = {visitAt: VISIT}) {
  return {
    content: JSON.stringify({campaigns: [buildStatedCampaign(overrides)]}),
  };
}

function analyseWithModel(extractor = createNoticeExtractor(settings)) {
  return analyseNotice(extractor, TEXT, TODAY);
}

beforeEach(async () => {
  warn.mockClear();
  requests = [];
  server = createServer(async (request, response) => {
    const respond = responders[requests.length] ?? responders[0];
    requests.push({
      url: request.url,
      headers: request.headers,
      body: await json(request),
    });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  settings = {
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    apiKey: 'test-key',
    name: 'test-model',
  };
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('resolves the dates that the model reports', async () => {
  responders = [respondWithMessage(buildMessage())];

  expect(await analyseWithModel()).toMatchObject({
    drafts: [{title: '들녘화로', visitAt: '2027-05-12'}],
  });
});

test('sends the notice only as the user message, to the configured model', async () => {
  responders = [respondWithMessage(buildMessage())];

  await analyseWithModel();

  expect(requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: {authorization: 'Bearer test-key'},
      body: {
        model: 'test-model',
        messages: [
          {role: 'system', content: expect.not.stringContaining('들녘화로')},
          {role: 'user', content: TEXT},
        ],
        response_format: {
          json_schema: {
            strict: true,
            schema: {type: 'object', additionalProperties: false},
          },
        },
      },
    },
  ]);
});

describe.each([
  ['invalid JSON', respondWithMessage({content: `{"campaigns": ${TEXT}`})],
  ['a schema mismatch', respondWithMessage(buildMessage({kind: TEXT}))],
  ['a refusal', respondWithMessage({content: null, refusal: TEXT})],
  ['truncation', respondWithMessage(buildMessage(), 'length')],
  ['no choices', respondWithJson({})],
  ['status 429', respondWithJson({error: {message: TEXT}}, 429)],
  ['a closed connection', response => response.destroy()],
])('after %s', (_name, respondWithFailure) => {
  test('uses the result of the retry', async () => {
    responders = [respondWithFailure, respondWithMessage(buildMessage())];

    expect((await analyseWithModel()).drafts).toHaveLength(1);
  });

  test('reports unreadable when the one retry fails too', async () => {
    responders = [respondWithFailure];

    expect(await analyseWithModel()).toEqual({error: 'unreadable'});
    expect(requests).toHaveLength(2);
  });

  test('logs each failure without the notice text', async () => {
    responders = [respondWithFailure];

    await analyseWithModel();

    expect(warn).toHaveBeenCalledTimes(2);
    expect(JSON.stringify(warn.mock.calls)).not.toContain('들녘화로');
  });
});

test('times out when the body stalls after the headers', async () => {
  responders = [
    response =>
      response
        .writeHead(200, {'content-type': 'application/json'})
        .write('{"choices":'),
  ];

  const response = await analyseWithModel(createModelExtractor(settings, 300));

  expect(response).toEqual({error: 'unreadable'});
  expect(warn).toHaveBeenLastCalledWith(expect.any(String), {
    attempt: 2,
    cause: 'The model request timed out after 300 ms',
  });
});

test('drops an invented date and keeps the rest of the draft', async () => {
  const date = buildStatedDate({month: 5, day: 19, quote: '마감 5/19'});
  responders = [
    respondWithMessage(
      buildMessage({visitAt: VISIT, reviewDeadline: {date, offset: null}}),
    ),
  ];

  expect(await analyseWithModel()).toMatchObject({
    drafts: [{visitAt: '2027-05-12', reviewDeadline: null}],
  });
});

test('rejects an empty baseUrl', () => {
  expect(() => createNoticeExtractor({...settings, baseUrl: ''})).toThrow(
    'baseUrl must be an http or https URL',
  );
});
