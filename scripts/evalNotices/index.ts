import {writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {createNoticeExtractor} from '../../functions/src/notices/createNoticeExtractor';
import type {ModelSettings} from '../../functions/src/notices/model/modelExtractor';
import {evaluateCase, readCases} from './evaluateCases';
import type {CaseResult} from './evaluateCases';
import {SCORE_NAMES} from './scoreCase';

function readModelSettings(): ModelSettings | null {
  const {
    AI_BASE_URL: baseUrl,
    AI_API_KEY: apiKey,
    AI_MODEL: name,
  } = process.env;
  if (!baseUrl) {
    return null;
  }
  if (!apiKey || !name) {
    throw new Error(
      'AI_API_KEY and AI_MODEL are required when AI_BASE_URL is set',
    );
  }
  return {baseUrl, apiKey, name};
}

function printScores(results: CaseResult[]): void {
  for (const scoreName of SCORE_NAMES) {
    const count = results.filter(result => result.score[scoreName]).length;
    const percentage = ((100 * count) / Math.max(results.length, 1)).toFixed(1);
    console.log(
      `${scoreName.padEnd(14)}${percentage.padStart(5)}%  ${count}/${results.length}`,
    );
  }
}

async function runEvaluation(): Promise<void> {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {output: {type: 'string'}},
  });
  if (positionals.length !== 1) {
    throw new Error(
      'Usage: npm run eval:notices -- <cases.jsonl> [--output <file>]',
    );
  }
  const model = readModelSettings();
  const extractor = createNoticeExtractor(model);
  const results: CaseResult[] = [];
  for (const noticeCase of readCases(positionals[0])) {
    results.push(await evaluateCase(extractor, noticeCase));
  }

  console.log(`extractor: ${model?.name ?? 'rules'}`);
  printScores(results);
  if (values.output) {
    const lines = results.map(
      ({id, drafts}) => `${JSON.stringify({id, drafts})}\n`,
    );
    writeFileSync(values.output, lines.join(''));
  }
}

runEvaluation().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
