import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import type {Timestamp} from '../../../lib/Domain/dates';

export function createSampleNotice(now: Timestamp): string {
  function formatDay(offsetDays: number): string {
    return lightFormat(addDays(now, offsetDays), 'M월 d일');
  }

  return [
    '[달빛뜰 한정식] 블로그 체험단에 선정되셨습니다!',
    `방문 일시: ${formatDay(2)} 오후 6시 30분`,
    `리뷰 마감: ${formatDay(9)}`,
    '제공 내역: 2인 코스 (8만원 상당)',
    '원고료: 50,000원 (3.3% 공제 후 지급)',
  ].join('\n');
}
