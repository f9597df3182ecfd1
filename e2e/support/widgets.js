import { pressButton, pressTab } from './preview';

export async function openWidgetsScreen(page) {
  await pressTab(page, 'Guide');
  await pressButton(page, 'Widgets and shortcuts');
  await pressButton(page, 'Set up a widget');
}
