// TODO: implement.
export function TeamPickerScreen() {
  return null;
}
