import * as listRowModule from '../../components/Common/ListRow';
import {buildCampaign, NOW, TODAY, USER_ID} from '../support/builders';
import {emitEvent, launchSignedInApp, openTab} from '../support/renderApp';

test('re-renders only the rows of the edited campaign on Home, Calendar and Campaigns', async () => {
  const renderRow = jest.spyOn(listRowModule, 'ListRow');
  const campaigns = ['A', 'B', 'C'].map(title =>
    buildCampaign({title, reviewDeadline: TODAY}),
  );
  const device = await launchSignedInApp({campaigns});
  await openTab('Calendar');
  await openTab('Campaigns');
  const data = buildCampaign({
    ...campaigns[1],
    manualStatus: 'drafting',
    updatedAt: NOW + 1,
  });
  renderRow.mockClear();

  await device.backend.syncServer.syncPush(USER_ID, {
    records: [{type: 'campaign', data}],
  });
  await emitEvent(device.enterForeground);

  expect(renderRow.mock.calls.map(([props]) => props.title)).toEqual([
    'B',
    'B',
    'B',
  ]);
});
