export function EventsSection() {
  return null;
}
