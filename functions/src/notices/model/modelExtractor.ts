import {type} from 'arktype';
import OpenAI, {APIError} from 'openai';
import {ExtractionError} from '../noticeExtractor';
import type {NoticeExtractor, StatedCampaign} from '../noticeExtractor';
import {
  MODEL_OUTPUT_JSON_SCHEMA,
  modelOutputSchema,
  SYSTEM_PROMPT,
} from './modelPrompt';

export interface ModelSettings {
  baseUrl: string;
  apiKey: string;
  name: string;
}

// Two attempts must finish within the 55 s that the app waits.
const ATTEMPT_TIMEOUT_MS = 25_000;

const parseModelOutput = type('string.json.parse').to(modelOutputSchema);

function readCampaigns(completion: OpenAI.ChatCompletion): StatedCampaign[] {
  const choice = completion.choices?.[0];
  if (!choice) {
    throw new ExtractionError('The model response has no choices');
  }
  if (choice.message.refusal) {
    throw new ExtractionError('The model refused the request');
  }
  if (choice.finish_reason === 'length') {
    throw new ExtractionError('The model output is truncated');
  }
  const output = parseModelOutput(choice.message.content);
  if (output instanceof type.errors) {
    throw new ExtractionError('The model output does not match the schema');
  }
  return output.campaigns;
}

function describeRequestFailure(error: unknown): string {
  return error instanceof APIError && error.status
    ? `The model server answered with status ${error.status}`
    : 'The model request failed without a readable response';
}

/** Reads notices with any server that speaks the OpenAI chat completions protocol. */
export function createModelExtractor(
  {baseUrl, apiKey, name}: ModelSettings,
  timeoutMs: number = ATTEMPT_TIMEOUT_MS,
): NoticeExtractor {
  // The client would send notices to api.openai.com when baseURL is empty.
  if (!/^https?:\/\//.test(baseUrl)) {
    throw new Error(
      `baseUrl must be an http or https URL, received "${baseUrl}"`,
    );
  }
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey,
    maxRetries: 0,
    logLevel: 'off',
  });

  async function requestCompletion(
    text: string,
  ): Promise<OpenAI.ChatCompletion> {
    // The client's own timeout ends at the response headers and misses a stalled body.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await client.chat.completions.create(
        {
          model: name,
          messages: [
            {role: 'system', content: SYSTEM_PROMPT},
            {role: 'user', content: text},
          ],
          response_format: {
            type: 'json_schema',
            json_schema: {
              name: 'notice',
              strict: true,
              schema: MODEL_OUTPUT_JSON_SCHEMA,
            },
          },
        },
        {signal},
      );
    } catch (error) {
      throw new ExtractionError(
        signal.aborted
          ? `The model request timed out after ${timeoutMs} ms`
          : describeRequestFailure(error),
      );
    }
  }

  return {
    extractCampaigns: async text =>
      readCampaigns(await requestCompletion(text)),
  };
}
