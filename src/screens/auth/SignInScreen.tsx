// TODO: implement.
export function SignInScreen() {
  return null;
}
