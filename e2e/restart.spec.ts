import { expect, test } from './support/fixtures';

test('keeps the session across a restart', async ({ openPhone }) => {
  const phone = await openPhone('rivera');

  await phone.launch();

  await expect(phone.page.getByText('Engine 7')).toBeVisible();
});
