import { launchAppAs } from '../support/device';
import { createMember } from '../support/factories';
import { fillNewQuery } from '../support/flows';
import { expectText, pressButton } from '../support/screen';

beforeEach(async () => {
  await launchAppAs(await createMember());
});

test('the review sheet lists every possible identifier', async () => {
  await fillNewQuery({
    body: 'Discussed with Mr Patel, our consultant. Mrs Hargreaves is on warfarin',
  });

  await pressButton('Post query');

  await expectText('“Mr Patel” looks like someone’s name.');
  await expectText('“Mrs Hargreaves” looks like someone’s name.');
});

test.each([
  ['a series of values', 'Is serial hCG 120 450 1200 reassuring?', /put commas between them/],
  [
    'a lost symbol',
    'Start at 25 \uF06Dg daily, or should it be lower?',
    /Replace the box in “Start at 25 □g daily, or”/,
  ],
  [
    'reversed digits',
    'Start at \u202E52\u202C mg daily, or should it be lower?',
    /Delete “Start at 52 mg daily, or” and type it again/,
  ],
])('the error for %s says what to retype', async (_description, body, expectedText) => {
  await fillNewQuery({ body });

  await pressButton('Post query');

  await expectText(expectedText);
});
