import {
  getDrawnTexts,
  getDrawnViews,
} from '../../lib/Native/support/androidWidgetHost';
import {requestWidgetUpdate} from 'react-native-android-widget';
import {TodayWidget} from '../../../components/Widget/TodayWidget';
import {DAY_MS} from '../../../lib/Domain/dates';
import {THEMES} from '../../../styles/theme';
import {flushPromises} from '../../lib/Native/support/platformEvents';
import {
  buildSnapshot,
  buildWidgetItem,
  MAY_12_START,
  MAY_13_START,
} from '../../lib/Native/support/widgetSnapshots';

async function drawWidget({
  snapshot = buildSnapshot(),
  now = MAY_12_START,
  height = 180,
}) {
  await requestWidgetUpdate({
    widgetName: 'TodayWidget',
    renderWidget: () => (
      <TodayWidget
        snapshot={snapshot}
        now={now}
        height={height}
        theme={THEMES.light}
      />
    ),
  });
  await flushPromises();
}

function getDrawnRows() {
  const [, ...rows] = getDrawnViews().filter(
    view => view.clickAction === 'OPEN_URI',
  );
  return rows;
}

test.each([146, 300])(
  'lists three items at a height of %i dp',
  async height => {
    const items = ['a', 'b', 'c'].map(buildWidgetItem);

    await drawWidget({snapshot: buildSnapshot({items}), height});

    expect(getDrawnTexts()).toEqual([
      '12 May',
      'Campaign a',
      'Blog due',
      'Campaign b',
      'Blog due',
      'Campaign c',
      'Blog due',
    ]);
  },
);

test('links each item to its own campaign', async () => {
  const items = ['a', 'b', 'c'].map(buildWidgetItem);

  await drawWidget({snapshot: buildSnapshot({items})});

  expect(
    getDrawnRows().map(row => [
      row.accessibilityLabel,
      row.clickActionData.uri,
    ]),
  ).toEqual([
    ['Campaign a, Blog due', 'magamkok://campaign/a'],
    ['Campaign b, Blog due', 'magamkok://campaign/b'],
    ['Campaign c, Blog due', 'magamkok://campaign/c'],
  ]);
});

test('links the area outside the items to the snapshot URL', async () => {
  await drawWidget({});

  expect(getDrawnViews()[0].clickActionData).toEqual({uri: 'magamkok://home'});
});

test('shows the overdue and remainder counts', async () => {
  await drawWidget({
    snapshot: buildSnapshot({
      overdueLabel: '2 overdue',
      remainderLabel: 'and 3 more',
    }),
  });

  expect(getDrawnTexts()).toEqual(
    expect.arrayContaining(['2 overdue', 'and 3 more']),
  );
});

test('shrinks four rows to fit above the remainder at the minimum height', async () => {
  const items = ['a', 'b', 'c', 'd'].map(buildWidgetItem);

  await drawWidget({
    snapshot: buildSnapshot({items, remainderLabel: 'and 3 more'}),
    height: 146,
  });

  expect(getDrawnRows().map(row => row.height)).toEqual([20, 20, 20, 20]);
});

test('keeps the day until its last millisecond', async () => {
  await drawWidget({now: MAY_13_START - 1});

  expect(getDrawnTexts()).toContain('12 May');
});

test('shows the empty message on a day without items', async () => {
  await drawWidget({now: MAY_13_START});

  expect(getDrawnTexts()).toEqual(['13 May', 'Nothing due today.']);
});

test.each([
  ['before the first day', MAY_12_START - 1],
  ['after the last day', MAY_13_START + DAY_MS],
])('shows only the fallback message %s', async (_description, now) => {
  await drawWidget({now});

  expect(getDrawnTexts()).toEqual(['Open the app.']);
});

test('gives screen readers the text outside the rows', async () => {
  await drawWidget({now: MAY_13_START});

  expect(getDrawnViews()[0].accessibilityLabel).toBe(
    '13 May, Nothing due today.',
  );
});
