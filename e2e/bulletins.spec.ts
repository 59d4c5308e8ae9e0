import { expect, test } from './support/fixtures';

test('reading a bulletin clears its dot and lowers the badge', async ({ memberApp, workspace }) => {
  const { bulletins } = (await workspace.member.api.get('/bulletins')).data;
  await memberApp.openTab('Bulletins');

  await memberApp.getButton(/^Welcome to your shared inbox.*unread$/).click();
  await expect(memberApp.getHeading('Welcome to your shared inbox')).toBeVisible();
  await memberApp.getButton('Back').click();

  await expect(memberApp.getButton(/^Welcome to your shared inbox/)).not.toHaveAccessibleName(
    /unread/,
  );
  await expect(memberApp.getTab('Bulletins')).toHaveAccessibleName(
    `Bulletins, ${bulletins.length - 1} unread`,
  );
});
