// Makes the browser ask before the tab closes while an upload runs or something is unsaved.
const holders = new Set<unknown>();

export function holdPage(holder: unknown, held: boolean): void {
  if (held) holders.add(holder);
  else holders.delete(holder);
}

window.addEventListener('beforeunload', (event) => {
  if (holders.size > 0) event.preventDefault();
});
