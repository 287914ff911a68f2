/** Prints each message, so that a developer can read its one-time code in the terminal. */
export function createConsoleMailer() {
  return {
    async sendMail({ to, subject, text }) {
      console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
    },
  };
}
