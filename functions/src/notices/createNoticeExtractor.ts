import {createModelExtractor} from './model/modelExtractor';
import type {ModelSettings} from './model/modelExtractor';
import type {NoticeExtractor} from './noticeExtractor';
import {ruleExtractor} from './rules/ruleExtractor';

/** Returns the rule extractor unless the operator has configured a model. */
export function createNoticeExtractor(
  model: ModelSettings | null,
): NoticeExtractor {
  return model === null ? ruleExtractor : createModelExtractor(model);
}
