import type {ReactElement, Ref} from 'react';
import {ScrollView} from 'react-native';
import type {ScrollViewProps} from 'react-native';
import {layout} from '../../styles/layout';

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** The space between direct children. */
  gap?: number;
}

/** The scrolling content of a screen that needs no virtualised list. */
export function ScrollBody({gap, ...props}: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[layout.screenContent, {gap}]}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
