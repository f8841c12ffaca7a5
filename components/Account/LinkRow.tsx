import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LabelledAction} from '../../lib/Hooks/useFeedback';
import {layout} from '../../styles/layout';
import {Button} from '../Common/Button';

interface LinkRowProps {
  links: (LabelledAction & {isDisabled?: boolean})[];
}

/** Centred text buttons that wrap under large text. */
export function LinkRow({links}: LinkRowProps): ReactElement {
  return (
    <View style={[layout.chipRow, styles.row]}>
      {links.map((link, index) => (
        <Button key={index} isCompact variant="text" {...link} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
});
