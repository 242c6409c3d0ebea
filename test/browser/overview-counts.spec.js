import { SEND_STATUSES } from '@postlark/contract';
import { expect, test } from './fixtures.js';

// Each line is a moment and its sends, in the order of SEND_STATUSES. They sit on both sides of each boundary.
const HISTORY = [
  ['2026-12-31T23:59:59.999Z', [1, 1, 1, 1, 1]],
  ['2027-01-01T00:00:00.000Z', [1, 2, 1, 1, 0]],
  ['2027-01-19T23:59:59.999Z', [1, 2, 2, 1, 1]],
  ['2027-01-20T00:00:00.000Z', [1, 2, 1, 0, 0]],
  ['2027-01-20T12:59:59.999Z', [1, 3, 3, 1, 1]],
  ['2027-01-20T13:00:00.000Z', [1, 1, 0, 1, 0]],
];

// Tall enough for a list to draw all of its rows.
test.use({ viewport: { width: 390, height: 3200 } });

test.beforeEach(async ({ app, world }) => {
  world.clock.set('2027-01-20T14:32:00Z');
  const account = await world.createAccount({ plan: 'paid_tier_1' });
  const sends = HISTORY.flatMap(([moment, counts]) =>
    SEND_STATUSES.flatMap((status, index) =>
      Array(counts[index]).fill({ status, createdAt: new Date(moment) }),
    ),
  );
  await account.addHistory(sends.length, (index) => sends[index]);
  await app.signIn(account);
});

async function middleOfSlot(page, index, slots) {
  const { x, y, width } = await page.getByRole('slider').boundingBox();
  return [x + (width * (index + 0.5)) / slots, y + 5];
}

test('every count opens that many sends', async ({ app, page }) => {
  test.slow();
  async function expectRows(cases) {
    for (const [name, count, status = ''] of cases) {
      await app.button(name).click();
      await expect(page.getByText(new RegExp(`^${count} sends? in this list`)), String(name)).toBeVisible();
      await expect(page.getByTestId('send-row')).toHaveText(Array(count).fill(new RegExp(status)));
      await app.openTab('Overview');
    }
  }

  await expectRows([
    ['Sent today 16', 16],
    ['Sent this month 28', 28],
    [/^Complaint rate is 12.50% today 2 of 16/, 2, 'Complained'],
    [/^6 sends are waiting/, 6, 'Queued'],
    ['28 sent', 28],
    ['7 bounced', 7, 'Bounced'],
    ['Delivered 10 35.7%', 10, 'Delivered'],
    ['Bounced 7 25.0%', 7, 'Bounced'],
    ['Complained 4 14.29%', 4, 'Complained'],
    ['Queued 5', 5, 'Queued'],
    ['Failed 2', 2, 'Failed'],
  ]);

  await page.touchscreen.tap(...(await middleOfSlot(page, 18, 31)));
  await expectRows([
    ['7 sent', 7],
    ['2 bounced', 2, 'Bounced'],
  ]);

  await page.getByRole('radio', { name: 'Today' }).click();
  await page.touchscreen.tap(...(await middleOfSlot(page, 12, 24)));
  await expectRows([
    ['9 sent', 9],
    ['3 bounced', 3, 'Bounced'],
    ['Delivered 6 37.5%', 6, 'Delivered'],
    ['Bounced 4 25.0%', 4, 'Bounced'],
    ['Complained 2 12.50%', 2, 'Complained'],
    ['Queued 3', 3, 'Queued'],
    ['Failed 1', 1, 'Failed'],
  ]);
});

test('a drag and the arrow keys read the same bars', async ({ page }) => {
  const plot = page.getByRole('slider', { name: 'Sends by day' });
  const expectReading = (text) => expect(plot).toHaveAttribute('aria-valuetext', text);
  await expectReading('Jan 2027, 28 sent, 7 bounced');

  await page.mouse.move(...(await middleOfSlot(page, 9, 31)));
  await page.mouse.down();
  await page.mouse.move(...(await middleOfSlot(page, 0, 31)), { steps: 5 });
  await expectReading('1 Jan UTC, 5 sent, 1 bounced');
  await page.mouse.move(...(await middleOfSlot(page, 28, 31)), { steps: 5 });
  await page.mouse.up();
  await expectReading('20 Jan UTC, 16 sent, 4 bounced');

  await plot.press('ArrowLeft');
  await expectReading('19 Jan UTC, 7 sent, 2 bounced');
  await plot.press('Home');
  await expectReading('1 Jan UTC, 5 sent, 1 bounced');
  await plot.press('Enter');
  await expect(page.getByTestId('send-row')).toHaveCount(5);
});
