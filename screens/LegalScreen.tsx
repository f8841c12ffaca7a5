import {Fragment} from 'react';
import type {ReactElement} from 'react';
import {AppText} from '../components/Common/AppText';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {ScrollBody} from '../components/Common/ScrollBody';
import {SectionHeader} from '../components/Common/SectionHeader';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {LEGAL_DOCUMENTS} from '../locales/legal';
import type {ScreenProps} from '../types/navigation';

export function LegalScreen({route}: ScreenProps<'Legal'>): ReactElement {
  const {language} = useLocalizer();
  const {title, introduction, sections} =
    LEGAL_DOCUMENTS[route.params.document][language];

  // The text has no control, so a hardware keyboard needs `tabIndex` to scroll it.
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollBody gap={8} tabIndex={0}>
        <AppText selectable>{introduction}</AppText>
        {sections.map(({heading, paragraphs}, index) => (
          <Fragment key={heading}>
            <SectionHeader title={`${index + 1}. ${heading}`} />
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} selectable color="secondaryText">
                {paragraph}
              </AppText>
            ))}
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}
