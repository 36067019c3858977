const CODE_PATTERN = /\b\d{6}\b/;

/**
 * @param {{recipient: string, subject: string, text: string}[]} messages from GET /dev/mail, newest first
 * @returns {{recipient: string, code: string} | null}
 */
export function findLatestSignInCode(messages) {
  const message = messages.find(({subject}) => /\bcode\b/i.test(subject));
  return message
    ? {
        recipient: message.recipient,
        code: message.text.match(CODE_PATTERN)?.[0],
      }
    : null;
}
