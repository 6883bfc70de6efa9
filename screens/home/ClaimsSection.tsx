export function ClaimsSection() {
  return null;
}
