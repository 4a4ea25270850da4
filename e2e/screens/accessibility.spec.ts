import AxeBuilder from '@axe-core/playwright';

import { DISTINCT_ENTRIES } from './catalog';
import { DEFAULT_DISPLAY, expect, test } from './fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  const display = { ...DEFAULT_DISPLAY, colorScheme };
  for (const entry of DISTINCT_ENTRIES) {
    test(`axe finds nothing serious in ${entry.name} (${colorScheme})`, async ({ openEntry }) => {
      const { page } = await openEntry(entry, display);

      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        // The rule is about Safari's Tab key. A phone's screen reader scrolls any scroll view.
        .disableRules('scrollable-region-focusable')
        .analyze();

      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
        );
      expect(seriousViolations).toEqual([]);
    });
  }
}
