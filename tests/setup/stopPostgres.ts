export default async function stopPostgres(): Promise<void> {
  await globalThis.projectPostgres?.remove();
}
