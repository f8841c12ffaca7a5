import {screen} from '@testing-library/react-native';
import {
  buildCampaign,
  buildPostedTarget,
  buildReviewTarget,
  NOW,
} from '../support/builders';
import {
  enterText,
  launchSignedInApp,
  openTab,
  pressControl,
} from '../support/renderApp';

function listTitles() {
  return screen
    .queryAllByText(/^(황토가마 장어|Blue Suitcase|Spa|Deleted)$/)
    .map(element => element.props.children);
}

beforeEach(async () => {
  await launchSignedInApp({
    campaigns: [
      buildCampaign({
        title: 'Spa',
        reviewDeadline: '2027-05-01',
        reviewTargets: [buildPostedTarget()],
      }),
      buildCampaign({
        title: '황토가마 장어',
        reviewDeadline: '2027-06-20',
        siteName: '레뷰',
      }),
      buildCampaign({
        title: 'Blue Suitcase',
        reviewDeadline: '2027-06-10',
        reviewTargets: [buildReviewTarget({platform: 'instagram'})],
      }),
      buildCampaign({title: 'Deleted', deletedAt: NOW}),
    ],
  });
  await openTab('Campaigns');
});

test('lists open campaigns by deadline, then finished ones', () => {
  expect(listTitles()).toEqual(['Blue Suitcase', '황토가마 장어', 'Spa']);
});

test.each([
  ['another case', 'BLUE', 'Blue Suitcase'],
  ['other spacing', '황토 가마장어', '황토가마 장어'],
  ['decomposed Hangul', '장어'.normalize('NFD'), '황토가마 장어'],
  ['a half-typed syllable', '황ㅌ', '황토가마 장어'],
])('finds a title typed with %s', async (_name, query, expected) => {
  await enterText('Search campaigns', query);

  expect(listTitles()).toEqual([expected]);
});

test.each([
  ['Status', 'Posted', 'Spa'],
  ['Platform', 'Instagram', 'Blue Suitcase'],
  ['Site', '레뷰', '황토가마 장어'],
])('filters by %s', async (filterName, optionName, expected) => {
  await pressControl(filterName);
  await pressControl(optionName, 'radio');

  expect(listTitles()).toEqual([expected]);
});

test('offers to clear a search that matches nothing', async () => {
  await enterText('Search campaigns', '.*');
  await pressControl('Clear search and filters');

  expect(listTitles()).toHaveLength(3);
});
