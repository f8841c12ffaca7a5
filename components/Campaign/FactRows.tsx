import type {ReactElement} from 'react';
import type {Fact} from '../../lib/Helpers/campaignFacts';
import {ValueRow} from '../Common/ValueRow';

interface FactRowsProps {
  facts: Fact[];
  /** Set when other content precedes the rows in their card. */
  hasLeadingDivider: boolean;
}

export function FactRows({
  facts,
  hasLeadingDivider,
}: FactRowsProps): ReactElement[] {
  return facts.map((fact, index) => (
    <ValueRow
      key={fact.key}
      label={fact.label}
      value={fact.value}
      caption={fact.detail}
      hasDivider={index > 0 || hasLeadingDivider}
    />
  ));
}
