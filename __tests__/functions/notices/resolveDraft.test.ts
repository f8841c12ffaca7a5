/** @jest-environment node */
import {resolveDraft} from '../../../functions/src/notices/resolve/resolveDraft';
import {buildStatedCampaign, buildStatedDate, TODAY} from './support';

const TEXT =
  '들녘화로 체험단\n방문 5/12, 내일 발행, 7일 이내, 원고료 5만원 ftp://example.com';

function resolveFields(overrides) {
  return resolveDraft(buildStatedCampaign(overrides), TEXT, TODAY);
}

function buildFee(overrides) {
  return {
    type: 'articleFee',
    amountKrw: 50_000,
    hasWithholding: false,
    expectedAt: null,
    quote: '원고료 5만원',
    ...overrides,
  };
}

test.each([
  ['is not in the text', {month: 5, day: 13, quote: '방문 5/13'}],
  ['is empty', {dayOffset: 1, quote: ' '}],
  ['names another day', {month: 5, day: 13, quote: '방문 5/12'}],
])('drops a date whose quote %s', (_name, parts) => {
  const draft = resolveFields({visitAt: buildStatedDate(parts)});

  expect(draft.visitAt).toBeNull();
  expect(draft.quotes).toEqual({});
});

test('accepts a quote that differs only in spacing', () => {
  const visitAt = buildStatedDate({month: 5, day: 12, quote: '방문5/12'});

  expect(resolveFields({visitAt}).visitAt).toBe('2027-05-12');
});

test('keeps the date when the time is invalid', () => {
  const visitAt = buildStatedDate({
    month: 5,
    day: 12,
    time: '25:00',
    quote: '5/12',
  });

  expect(resolveFields({visitAt}).visitAt).toBe('2027-05-12');
});

test('ignores a writtenOn that the text does not show', () => {
  const publishAt = buildStatedDate({
    dayOffset: 1,
    writtenOn: '2024-01-01',
    quote: '내일',
  });

  expect(resolveFields({publishAt}).publishAt).toBe('2027-05-04');
});

test.each([
  {quote: '원고료 9만원'},
  {amountKrw: -1},
  {amountKrw: 10_000_000_001},
])('drops a fee with %j', overrides => {
  expect(resolveFields({fees: [buildFee(overrides)]}).fees).toEqual([]);
});

test('keeps at most 20 fees', () => {
  expect(resolveFields({fees: Array(21).fill(buildFee())}).fees).toHaveLength(
    20,
  );
});

test.each([-1, 366])('drops an offset of %d days', dayCount => {
  const offset = {dayCount, base: 'visit', quote: '7일 이내'};

  expect(
    resolveFields({reviewDeadline: {date: null, offset}}).deadlineOffsetDays,
  ).toBeNull();
});

test.each([
  ['siteName', '레뷰'],
  ['address', '서울 마포구 달빛로 7'],
  ['contactPhone', '010-0000-0000'],
  ['sourceUrl', 'https://example.com/invented'],
])('drops a %s that is not in the text', (field, value) => {
  expect(resolveFields({[field]: value})[field]).toBeNull();
});

test('drops a link that is not http or https', () => {
  expect(resolveFields({sourceUrl: 'ftp://example.com'}).sourceUrl).toBeNull();
});

test('truncates a title to 120 characters', () => {
  expect(resolveFields({title: '가'.repeat(121)}).title).toHaveLength(120);
});

test('replaces a blank title with the first line', () => {
  expect(resolveFields({title: ' '}).title).toBe('들녘화로 체험단');
});
