import { device, launchAppAs, restartApp } from '../support/device';
import { createHubItem, createMember } from '../support/factories';
import { launchAndOpenHubItem } from '../support/flows';
import { expectRows } from '../support/lists';
import {
  expectControl,
  expectInputValue,
  expectNoControl,
  expectText,
  openTab,
  pickOption,
  pressButton,
  pressButtons,
  selectRadio,
  toggleCheckbox,
  typeText,
} from '../support/screen';

const PAGE_URL = 'https://www.example.org/guidance/ng196';

let member;

beforeEach(async () => {
  member = await createMember();
});

describe('Learning Hub items', () => {
  async function fillNewItem(url) {
    await launchAppAs(member);
    await openTab('Learning Hub');
    await pressButton('New item');
    await typeText('Title', 'Managing asthma');
    await selectRadio('Guideline');
    await pickOption('Therapeutic area', 'Respiratory');
    await typeText('Summary', 'Covers diagnosis and inhaler choice.');
    await typeText('Link', url);
  }

  test('a posted item is listed with its type, area, poster, date and host', async () => {
    await fillNewItem(` ${PAGE_URL} `);

    await pressButtons('Post item', 'Back');

    await expectControl(
      'button',
      /^Managing asthma, Guideline, Respiratory, Amara Okafor, \d+ \w+ \d{4}, example.org$/,
    );
  });

  test('a link must be https', async () => {
    await fillNewItem('http://example.org/guidance');

    await pressButton('Post item');

    await expectText('Enter a link that starts with https:// and has no spaces');
  });

  test('a draft is restored after a restart', async () => {
    await fillNewItem(PAGE_URL);

    await restartApp();
    await openTab('Learning Hub');
    await pressButton('New item');

    await expectInputValue('Summary', 'Covers diagnosis and inhaler choice.');
  });

  test('an item without a link can be posted', async () => {
    await fillNewItem('');

    await pressButton('Post item');

    await expectText('Covers diagnosis and inhaler choice.');
    await expectNoControl('button', 'Open link');
  });

  test('the type filter lists only its items', async () => {
    await createHubItem({ title: 'Managing gout', type: 'guideline' });
    await createHubItem({ title: 'Managing sepsis', type: 'research' });
    await launchAppAs(member);
    await openTab('Learning Hub');

    await toggleCheckbox('Research');

    await expectRows(/^Managing/, ['Managing sepsis']);
  });

  test('an edit shows in the detail and the list', async () => {
    await launchAndOpenHubItem(member, { author: member });

    await pressButtons('Item options', 'Edit item');
    await typeText('Title', 'Managing atrial flutter');
    await pressButton('Save changes');

    await expectControl('heading', 'Managing atrial flutter');
    await pressButton('Back');
    await expectRows(/^Managing/, ['Managing atrial flutter']);
  });

  test('a deleted item is removed from the list', async () => {
    await launchAndOpenHubItem(member, { author: member });

    await pressButtons('Item options', 'Delete item', 'Delete item');

    await expectText(/^Nothing here yet/);
  });

  test('sharing sends the title, the link and an app link', async () => {
    const { id, title } = await launchAndOpenHubItem(member, { url: PAGE_URL });

    await pressButton('Share');

    expect(device.services.shareService.shareText).toHaveBeenCalledWith(
      `${title}\n\n${PAGE_URL}\n\nconferwell://hub/${id}`,
    );
  });
});
