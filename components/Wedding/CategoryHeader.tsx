import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CategoryProgress} from '../../lib/Domain/Wedding/checklist';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {Touchable} from '../Common/Touchable';
import {ProgressBar} from '../Common/ProgressBar';

interface CategoryHeaderProps {
  progress: CategoryProgress;
  /** True while item rows continue the card. */
  isExpanded: boolean;
  onToggle(): void;
  onAdd(): void;
}

export function CategoryHeader({
  progress,
  isExpanded,
  onToggle,
  onAdd,
}: CategoryHeaderProps): ReactElement {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  const {itemCount, doneCount, donePercent} = progress;
  const category = t(`agenda.weddingCategory.${progress.category}`);
  const hasItems = itemCount > 0;

  return (
    <View style={styles.header}>
      <Card
        hasBottomEdge={!isExpanded}
        style={isExpanded ? styles.expanded : styles.collapsed}>
        <View style={styles.row}>
          <Touchable
            aria-expanded={hasItems ? isExpanded : undefined}
            onPress={hasItems ? onToggle : onAdd}
            style={styles.toggle}>
            <View style={[layout.row, styles.title]}>
              <AppText variant="subheading" style={styles.title}>
                {category}
              </AppText>
              {hasItems && (
                <Icon
                  icon={isExpanded ? faChevronUp : faChevronDown}
                  color={colors.placeholder}
                  size={10}
                />
              )}
            </View>
            <AppText color="secondaryText">
              {hasItems
                ? t('wedding.progress', {doneCount, itemCount, donePercent})
                : t('wedding.noItems')}
            </AppText>
          </Touchable>
          <IconButton
            icon={faPlus}
            label={t('wedding.addTo', {category})}
            color="wedding"
            size={14}
            onPress={onAdd}
            style={layout.trailingIconButton}
          />
        </View>
        <ProgressBar
          label={t('wedding.progressOf', {category})}
          percent={donePercent}
          color="wedding"
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: 8},
  expanded: {paddingBottom: 6},
  collapsed: {paddingBottom: 16},
  row: {flexDirection: 'row'},
  toggle: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 8,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: 4,
  },
  title: {flexShrink: 1},
});
