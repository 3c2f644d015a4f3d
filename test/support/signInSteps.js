import { enterText, pressButton } from './renderApp';

export async function requestCode(email) {
  await enterText('Work e-mail', email);
  await pressButton('Send code');
}

export async function submitCode(code) {
  await enterText('Six-digit code', code);
  await pressButton('Sign in');
}

export async function signInWithCode(server, { email }) {
  await requestCode(email);
  await submitCode(server.data.codesByEmail[email]);
}
