export function reloadWithParameter(name: 'scenario' | 'fontScale', value: string): void {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  location.assign(url);
}
