import {screen} from '@testing-library/react-native';

/** Returns the accessibility element that groups `label` with its value. */
export function getLabelledValue(label) {
  let element = screen.getByText(label).parent;
  while (!element.props.accessible) {
    element = element.parent;
  }
  return element;
}
