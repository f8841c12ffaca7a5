/** @jest-environment node */
import {readFileSync} from 'node:fs';
import {buildPhoneCodeMessage} from '../../../functions/src/phone/phoneHandlers';
import {LANGUAGES} from '../../../lib/Domain/profile';
import {buildDigestMessage} from '../../../lib/Helpers/digestMessage';
import {createLocalizer} from '../../../lib/Helpers/localizer';
import {buildCampaign, TODAY} from '../../support/builders';

const documentation = readFileSync('docs/messaging.md', 'utf8');

describe.each(LANGUAGES)('the documented %s template', language => {
  const {t, formatDate} = createLocalizer(language, TODAY);

  test('matches the digest text', () => {
    const {lines, text} = buildDigestMessage(
      {
        campaigns: [buildCampaign({reviewDeadline: TODAY})],
        weddingItems: [],
        weddingEnabled: false,
      },
      {displayName: '#{name}', language},
      TODAY,
    );
    const template = text
      .replace(formatDate(TODAY, 'heading'), '#{date}')
      .replace(lines[0], '#{items}');

    expect(documentation).toContain(`\n${template}\n`);
  });

  test('matches the digest button', () => {
    expect(documentation).toContain(`\`${t('digest.button')}\``);
  });

  test('matches the phone code text', () => {
    const {text} = buildPhoneCodeMessage('+821012345678', language, '#{code}');

    expect(documentation).toContain(`\n${text}\n`);
  });
});
