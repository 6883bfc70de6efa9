export function InboxButton() {
  return null;
}
