import { launchAndFillPasswordReset, typeMailedCode } from '../support/accountFlows';
import { launchAppAs, restartApp } from '../support/device';
import { createApplicant, createMember, PASSWORD } from '../support/factories';
import { openSecurity } from '../support/flows';
import {
  expectControl,
  expectInputValue,
  expectNoControl,
  expectText,
  pressButton,
  pressButtons,
  typeText,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

describe('confirming the email', () => {
  test('the code that registration sent removes the prompt', async () => {
    const applicant = await createApplicant();
    await launchAppAs(applicant);
    await pressButton('Confirm your email');
    await expectText(/^We’ve emailed a code/);

    await typeMailedCode({ email: applicant.email, subject: 'Confirm' });
    await pressButton('Confirm email');

    await expectText('Verification pending');
    await expectNoControl('button', 'Confirm your email');
  });

  test('a member without a code can request one from the prompt on Queries', async () => {
    const member = await createMember({ emailConfirmed: false });
    await launchAppAs(member);

    await pressButtons('Confirm your email', 'Email me a code');

    await expectText(`We’ve emailed a code to ${member.email}. A code lasts 15 minutes.`);
  });

  test('"Not now" hides the prompt on Queries until the next launch', async () => {
    await launchAppAs(await createMember({ emailConfirmed: false }));

    await pressButton('Not now');

    await expectNoControl('button', 'Confirm your email');
    await restartApp();
    await expectControl('button', 'Confirm your email');
  });

  test.each([
    [0, 'That code is wrong or has expired'],
    [4, 'Ask for a new code below.'],
  ])('a wrong code after %i others shows "%s"', async (failureCount, expectedText) => {
    const member = await createMember({ emailConfirmed: false });
    await Promise.allSettled(
      Array.from({ length: failureCount }, () =>
        sendRequest(member, 'POST /me/email-confirmation/confirm', { oneTimeCode: '000000' }),
      ),
    );
    await launchAppAs(member);
    await pressButton('Confirm your email');

    await typeText('6-digit code', '123456');
    await pressButton('Confirm email');

    await expectText(expectedText);
  });
});

describe('changing the email', () => {
  let member;

  beforeEach(async () => {
    member = await createMember();
    await launchAppAs(member);
    await openSecurity();
  });

  async function saveEmail(email) {
    await pressButton('Change email');
    await typeText('Email', email);
    await typeText('Password', PASSWORD);
    await pressButton('Save');
  }

  test('the new address takes effect on confirmation, in its normal form', async () => {
    const email = `o'${member.email}`;
    await saveEmail(` O’${member.email.toUpperCase()}`);
    await expectText(`Until you confirm it, you sign in with ${member.email}.`);

    await typeMailedCode({ email, subject: 'Confirm' });
    await pressButton('Confirm email');

    await expectControl('button', `Change email, ${email}`);
  });

  test('"Keep my current address" cancels the change', async () => {
    await saveEmail('mistyped@example.org');

    await pressButton('Keep my current address');

    await expectControl('button', `Change email, ${member.email}`);
    await expectNoControl('button', 'Confirm your email');
  });

  test('an unchanged address says that nothing changed', async () => {
    await saveEmail(member.email.toUpperCase());

    await expectText('That’s already your email, so nothing changed');
  });
});

describe('resetting the password', () => {
  test('the mailed code signs in and ends the other sessions', async () => {
    const member = await createMember();
    await launchAndFillPasswordReset(member);

    await pressButton('Save and sign in');

    await expectControl('tab', 'Queries');
    await expect(sendRequest(member, 'GET /me')).rejects.toThrow('invalid_token');
  });

  test('Resend clears the field and mails a valid code', async () => {
    const member = await createMember();
    const previousCode = await launchAndFillPasswordReset(member);

    await pressButton('Resend code');

    await expectInputValue('6-digit code', '');
    await typeMailedCode({ email: member.email, subject: 'Reset', previousCode });
    await pressButton('Save and sign in');
    await expectControl('tab', 'Queries');
  });
});
