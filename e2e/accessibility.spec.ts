import AxeBuilder from '@axe-core/playwright';
import {openLink} from './support/app';
import {expect, test} from './support/fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`settings and the brand form meet WCAG AA in the ${colorScheme} theme`, async ({
    page,
    openApp,
    brand,
  }) => {
    await page.emulateMedia({colorScheme});
    await openApp();

    for (const [path, title] of [
      ['settings', 'Settings'],
      [`brand/${brand.id}`, brand.name],
    ]) {
      await openLink(page, path);
      await expect(page.getByRole('heading', {name: title})).toBeVisible();
      const {violations} = await new AxeBuilder({page})
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();

      expect(
        violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
      ).toEqual([]);
    }
  });
}
