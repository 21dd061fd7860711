import { screen } from '@testing-library/react-native';

import { createFixedContent } from '../support/fixedContent';
import { pressButton } from '../support/interactions';
import { pressLink } from '../support/lessons';
import { renderQuestionView } from '../support/studyLoop';
import { setTestContent } from '../support/testContent';

const LIQUOR_TAX_ACT_URL =
  'https://github.com/kissge/elaws-history/blob/5d24bb7/all_xml/328/328AC0000000006_20260525.xml';

setTestContent(createFixedContent({ 'c1-003': { sourceUrls: [LIQUOR_TAX_ACT_URL] } }));

describe("Question View's sources", () => {
  it('open in the browser', async () => {
    const { openUrl } = await renderQuestionView('c1-002');
    await pressButton('Sources');

    await pressLink('example.org');

    expect(openUrl).toHaveBeenCalledWith('https://example.org/c1-002');
  });

  it('name a work that was read in a repository', async () => {
    await renderQuestionView('c1-003');

    await pressButton('Sources');

    expect(screen.getByRole('link', { name: 'Liquor Tax Act (copy)' })).toBeOnTheScreen();
  });
});
