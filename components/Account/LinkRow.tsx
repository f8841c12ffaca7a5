import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {Button} from '../Common/Button';

interface LinkRowProps {
  children: ReactNode;
}

export function LinkButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button isCompact variant="text" {...props} />;
}

/** Centres its links and wraps them under large text. */
export function LinkRow({children}: LinkRowProps): ReactElement {
  return <View style={[layout.chipRow, styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', justifyContent: 'center'},
});
