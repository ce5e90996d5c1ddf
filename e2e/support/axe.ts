// Audits what a page shows with every rule of axe.
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** One line for each broken rule, with the first element that breaks it. */
export async function violationsOn(page: Page): Promise<string[]> {
  const hasAxe = await page.evaluate(async () => {
    // A colour that is halfway through a transition would be judged as it stands.
    const moving = document.getAnimations().filter((one) => one.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(moving.map(({ finished }) => finished));
    return 'axe' in window;
  });
  // By default each audit loads axe's script again, opens a blank page, and describes every element that passed.
  const { violations } = await new AxeBuilder({ page, axeSource: hasAxe ? ';' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`);
}
