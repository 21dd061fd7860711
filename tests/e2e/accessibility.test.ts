import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures';
import { WALKTHROUGH_START_TIME } from '../../scripts/screenshots/walkthrough';
import { walkthroughs } from '../../scripts/screenshots/walkthroughs';

for (const [name, runWalkthrough] of Object.entries(walkthroughs)) {
  test(`axe finds nothing serious in ${name}`, async ({ app, page }) => {
    // Text that is fading in would be measured at partial opacity.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.clock.install({ time: WALKTHROUGH_START_TIME });
    const findings: string[] = [];

    await runWalkthrough(app, async (stateName) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical') {
          findings.push(`${stateName}: ${id}: ${nodes[0]?.html}`);
        }
      }
    });

    expect(findings).toEqual([]);
  });
}
