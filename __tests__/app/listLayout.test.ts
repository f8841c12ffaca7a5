import {screen} from '@testing-library/react-native';
import {buildCampaign} from '../support/builders';
import {enterText, launchSignedInApp, openTab} from '../support/renderApp';

/** Returns `onLayout` of the FlashList cell that contains `element`. */
function getCellLayoutHandler(element) {
  return element.props.onLayout && 'index' in element.props
    ? element.props.onLayout
    : getCellLayoutHandler(element.parent);
}

// Covers the @shopify/flash-list patch.
test('ignores a layout event that arrives after its row was removed', async () => {
  await launchSignedInApp({campaigns: [buildCampaign({title: 'Spa'})]});
  await openTab('Campaigns');
  const handleLayout = getCellLayoutHandler(screen.getByText('Spa'));
  const layoutEvent = {nativeEvent: {layout: {width: 400, height: 64}}};

  await enterText('Search campaigns', 'no such title');

  expect(() => handleLayout(layoutEvent)).not.toThrow();
});
