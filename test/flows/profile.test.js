import { COLORS } from '../../constants/theme';
import { launchAppAs, restartApp } from '../support/device';
import {
  createHubItem,
  createMember,
  createQuery,
  createReply,
  REPLY_BODY,
} from '../support/factories';
import { expectRows } from '../support/lists';
import {
  expectControl,
  expectInputValue,
  expectText,
  openTab,
  pickOption,
  pressButton,
  pressButtons,
  selectRadio,
  typeText,
} from '../support/screen';

describe('Profile', () => {
  async function editName(name) {
    await openTab('Profile');
    await pressButton('Edit profile');
    await typeText('Full name', name);
  }

  test('saved details show on Profile', async () => {
    await launchAppAs(await createMember());
    await editName('Amara Okafor-Reid');
    await typeText('Specialty', 'Frailty');

    await pressButton('Save changes');

    await expectText('Amara Okafor-Reid');
    await expectText('Doctor · Frailty');
  });

  test('a new name shows in a list that was already loaded', async () => {
    const member = await createMember();
    await createHubItem({ author: member });
    await launchAppAs(member);
    await openTab('Learning Hub');
    await expectText(/Amara Okafor/);
    await editName('Amara Reid');

    await pressButton('Save changes');
    await openTab('Learning Hub');

    await expectText(/Amara Reid/);
  });

  test('"Keep it" stays on a form with unsaved input', async () => {
    await launchAppAs(await createMember());
    await editName('Amara Reid');

    await pressButtons('Back', 'Keep it');

    await expectInputValue('Full name', 'Amara Reid');
  });

  test('Discard leaves a form without saving its input', async () => {
    await launchAppAs(await createMember());
    await editName('Amara Reid');

    await pressButtons('Back', 'Discard');

    await expectText('Amara Okafor');
  });

  test('My posts lists only my queries, replies and hub items', async () => {
    const member = await createMember();
    const [otherQuery] = await Promise.all([createQuery(), createHubItem()]);
    await createQuery({ author: member, title: 'Warfarin before dental work' });
    await createReply({ query: otherQuery, author: member });
    await createHubItem({ author: member, title: 'Managing asthma' });
    await launchAppAs(member);
    await openTab('Profile');

    await pressButton('My posts');

    await expectRows(/^Warfarin/, ['Warfarin before dental work']);
    await selectRadio('Replies');
    await expectText(REPLY_BODY);
    await selectRadio('Learning Hub');
    await expectRows(/^Managing/, ['Managing asthma']);
  });

  test('the chosen appearance survives a restart', async () => {
    await launchAppAs(await createMember());
    await openTab('Profile');

    await pickOption('Appearance', 'Dark');
    await restartApp();

    expect(await expectControl('heading', 'Queries')).toHaveStyle({ color: COLORS.dark.primary });
  });
});
