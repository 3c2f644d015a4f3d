const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const INVALID_EMAIL_MESSAGE =
  'Enter an e-mail address, such as name@example.com.';

/** The react-hook-form rules of an e-mail field. The server does the full validation. */
export const EMAIL_RULES = {
  validate: text => EMAIL_PATTERN.test(text.trim()) || INVALID_EMAIL_MESSAGE,
};
